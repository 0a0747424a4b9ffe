export { ChecklistAdminScreen as default } from '../../../src/features/inspection/admin/ChecklistAdminScreen';
