import { AttachmentsScreen } from '@/screens/attachments/AttachmentsScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(AttachmentsScreen);
