import { AreaScreen } from '@/screens/area/AreaScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(AreaScreen);
