import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';
import { ViewScreen } from '@/screens/viewer/ViewScreen';

export default trenchRoute(ViewScreen);
