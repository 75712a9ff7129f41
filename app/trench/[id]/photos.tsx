import { PhotosScreen } from '@/screens/photos/PhotosScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(PhotosScreen);
