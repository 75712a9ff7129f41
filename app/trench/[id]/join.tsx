import { JoinScreen } from '@/screens/backup/JoinScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(JoinScreen);
