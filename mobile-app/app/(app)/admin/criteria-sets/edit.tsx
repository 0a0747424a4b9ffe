export { AdminSetScreen as default } from '../../../../src/features/criteria/AdminSetScreen';
