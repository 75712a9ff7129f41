import { AttachmentScreen } from '@/screens/attachments/AttachmentScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(AttachmentScreen);
