import { AttachmentsScreen } from '@/screens/attachments/AttachmentsScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(AttachmentsScreen);
