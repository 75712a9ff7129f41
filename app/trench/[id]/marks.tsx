import { MarksScreen } from '@/screens/photos/MarksScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(MarksScreen);
