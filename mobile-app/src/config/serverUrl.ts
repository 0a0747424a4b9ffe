/** Pupils' records must travel encrypted, so only a development build may use plain http. */
export function usableServerUrl(url: string | undefined, isRelease: boolean): string | null {
  const allowed = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  return url && allowed.test(url) ? url.replace(/\/+$/, '') : null;
}

export const configuredServerUrl = (): string | null =>
  usableServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, !__DEV__);
