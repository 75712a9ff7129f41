import { PinScreen } from '@/screens/attachments/pin/PinScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(PinScreen);
