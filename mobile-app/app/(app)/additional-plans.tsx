export { AdditionalPlansScreen as default } from '../../src/features/library/LibraryScreen';
