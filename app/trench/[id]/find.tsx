import { FindScreen } from '@/screens/find/FindScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(FindScreen);
