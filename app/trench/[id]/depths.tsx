import { DepthsScreen } from '@/screens/depths/DepthsScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(DepthsScreen);
