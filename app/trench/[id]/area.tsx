import { AreaScreen } from '@/screens/area/AreaScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(AreaScreen);
