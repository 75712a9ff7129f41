import { LayerScreen } from '@/screens/backfill/LayerScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(LayerScreen);
