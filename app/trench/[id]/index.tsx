import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(OverviewScreen);
