export { LibraryAdminScreen as default } from '../../../src/features/library/LibraryAdminScreen';
