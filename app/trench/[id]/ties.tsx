import { TiesScreen } from '@/screens/ties/TiesScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(TiesScreen);
