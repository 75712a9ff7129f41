import { PhotoScreen } from '@/screens/photos/PhotoScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(PhotoScreen);
