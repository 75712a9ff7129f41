import { ImportScreen } from '@/screens/importPoints/ImportScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(ImportScreen);
