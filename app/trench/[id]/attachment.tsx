import { AttachmentScreen } from '@/screens/attachments/AttachmentScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(AttachmentScreen);
