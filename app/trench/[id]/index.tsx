import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(OverviewScreen);
