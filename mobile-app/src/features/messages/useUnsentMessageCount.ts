export const useUnsentMessageCount = (): number => 0;
