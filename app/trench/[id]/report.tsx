import { ReportScreen } from '@/screens/report/ReportScreen';
import { trenchRoute } from '@/screens/shared/trenchRoute';

export default trenchRoute(ReportScreen);
