export { NewYearScreen as default } from '../../src/features/archive/NewYearScreen';
