import { PipesScreen } from '@/screens/installations/PipesScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(PipesScreen);
