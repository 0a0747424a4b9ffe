export { ArchiveScreen as default } from '../../src/features/archive/ArchiveScreen';
