import { LengthsScreen } from '@/screens/lengths/LengthsScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(LengthsScreen);
