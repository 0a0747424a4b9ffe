export { ClassDetailScreen as default } from '../../../src/features/classes/ClassDetailScreen';
