import { MarksScreen } from '@/screens/photos/MarksScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(MarksScreen);
