import { InstallationsScreen } from '@/screens/installations/InstallationsScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(InstallationsScreen);
