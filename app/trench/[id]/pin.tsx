import { PinScreen } from '@/screens/attachments/pin/PinScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(PinScreen);
