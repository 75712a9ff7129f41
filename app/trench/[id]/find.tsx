import { FindScreen } from '@/screens/find/FindScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(FindScreen);
