import { StretchScreen } from '@/screens/backfill/StretchScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(StretchScreen);
