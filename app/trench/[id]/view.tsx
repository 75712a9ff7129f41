import { ViewScreen } from '@/screens/viewer/ViewScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(ViewScreen);
