import { DetailsScreen } from '@/screens/details/DetailsScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(DetailsScreen);
