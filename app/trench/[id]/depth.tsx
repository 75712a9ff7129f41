import { DepthScreen } from '@/screens/depths/DepthScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(DepthScreen);
