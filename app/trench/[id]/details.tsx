import { DetailsScreen } from '@/screens/details/DetailsScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(DetailsScreen);
