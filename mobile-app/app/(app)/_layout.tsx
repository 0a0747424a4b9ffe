export { DeskFrame as default } from '../../src/features/shell/DeskFrame';
