import { PipesScreen } from '@/screens/installations/PipesScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(PipesScreen);
