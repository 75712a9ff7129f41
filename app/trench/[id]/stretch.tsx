import { StretchScreen } from '@/screens/backfill/StretchScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(StretchScreen);
