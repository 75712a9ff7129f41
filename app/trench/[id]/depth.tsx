import { DepthScreen } from '@/screens/depths/DepthScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(DepthScreen);
