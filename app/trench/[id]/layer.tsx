import { LayerScreen } from '@/screens/backfill/LayerScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(LayerScreen);
