export { PlainStack as default } from '../../src/features/shell/PlainStack';
