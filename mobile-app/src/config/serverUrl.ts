/** Pupils' records must travel encrypted, so only a development build may use plain http. */
export function checkServerUrl(url: string | undefined, isRelease: boolean): string {
  const allowed = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (!url || !allowed.test(url)) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https address of your Divit server.');
  }
  return url.replace(/\/+$/, '');
}

export const configuredServerUrl = (): string =>
  checkServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, !__DEV__);
