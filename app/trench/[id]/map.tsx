import { MapScreen } from '@/screens/map/MapScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(MapScreen);
