export { NotSavedScreen as default } from '../../src/features/sync/NotSavedScreen';
