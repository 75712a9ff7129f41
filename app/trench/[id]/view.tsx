import { ViewScreen } from '@/screens/viewer/ViewScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(ViewScreen);
