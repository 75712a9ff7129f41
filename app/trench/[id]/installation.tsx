import { InstallationScreen } from '@/screens/installations/InstallationScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(InstallationScreen);
