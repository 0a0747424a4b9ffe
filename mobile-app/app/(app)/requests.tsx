export { RequestHistoryScreen as default } from '../../src/features/requests/RequestHistoryScreen';
