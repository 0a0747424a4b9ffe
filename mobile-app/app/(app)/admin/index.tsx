export { AdminMenuScreen as default } from '../../../src/features/admin/AdminMenuScreen';
