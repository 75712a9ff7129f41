import { ImportScreen } from '@/screens/importPoints/ImportScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(ImportScreen);
