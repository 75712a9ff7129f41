import { InstallationsScreen } from '@/screens/installations/InstallationsScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(InstallationsScreen);
