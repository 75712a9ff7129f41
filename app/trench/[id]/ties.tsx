import { TiesScreen } from '@/screens/ties/TiesScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(TiesScreen);
