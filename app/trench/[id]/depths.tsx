import { DepthsScreen } from '@/screens/depths/DepthsScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(DepthsScreen);
