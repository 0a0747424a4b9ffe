export { AdminFrame as default } from '../../../src/features/admin/AdminFrame';
