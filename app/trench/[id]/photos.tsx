import { PhotosScreen } from '@/screens/photos/PhotosScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(PhotosScreen);
