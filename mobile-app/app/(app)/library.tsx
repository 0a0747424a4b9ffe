export { FileLibraryScreen as default } from '../../src/features/library/LibraryScreen';
