import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';
import { TiesScreen } from '@/screens/ties/TiesScreen';

export default trenchRoute(TiesScreen);
