import { BackfillScreen } from '@/screens/backfill/BackfillScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(BackfillScreen);
