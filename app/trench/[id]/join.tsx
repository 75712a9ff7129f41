import { JoinScreen } from '@/screens/backup/JoinScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(JoinScreen);
