import { InstallationScreen } from '@/screens/installations/InstallationScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(InstallationScreen);
