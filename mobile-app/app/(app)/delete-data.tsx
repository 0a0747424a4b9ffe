export { DeleteDataScreen as default } from '../../src/features/account/DeleteDataScreen';
