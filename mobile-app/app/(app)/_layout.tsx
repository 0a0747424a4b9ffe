import { CrashScreen } from '../../src/features/shell/CrashScreen';

export { DeskFrame as default } from '../../src/features/shell/DeskFrame';
export const unstable_settings = { screenErrorBoundary: CrashScreen };
