import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(ChecklistScreen);
