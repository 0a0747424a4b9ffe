export { GroupReportScreen as default } from '../../src/features/groupReport/GroupReportScreen';
