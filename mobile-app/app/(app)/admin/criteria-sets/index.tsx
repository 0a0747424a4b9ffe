export { AdminSetsScreen as default } from '../../../../src/features/criteria/AdminSetsScreen';
