import { LengthsScreen } from '@/screens/lengths/LengthsScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(LengthsScreen);
