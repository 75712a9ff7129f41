import { MapScreen } from '@/screens/map/MapScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(MapScreen);
