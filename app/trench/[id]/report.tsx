import { ReportScreen } from '@/screens/report/ReportScreen';
import { trenchRoute } from '@/screens/shared/navigation/trenchRoute';

export default trenchRoute(ReportScreen);
