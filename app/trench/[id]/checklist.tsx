import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(ChecklistScreen);
