export { PaperScreen as default } from '../../src/features/papers/PaperScreen';
