import { BackfillScreen } from '@/screens/backfill/BackfillScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(BackfillScreen);
