export { RootFrame as default } from '../src/features/shell/RootFrame';
