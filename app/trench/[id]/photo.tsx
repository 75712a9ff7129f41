import { PhotoScreen } from '@/screens/photos/PhotoScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(PhotoScreen);
