/** A Wednesday morning in the second term of 2025-2026. */
export const TEST_NOW = '2026-03-04T10:00:00+03:00';
export const TEST_TODAY = '2026-03-04';
export const TEST_MONDAY = '2026-03-02';

export const TEST_PROFILE = {
  displayName: 'Işıl Kurgu',
  schoolName: 'Bilim Ortaokulu',
  principalName: 'İlker Şablon',
  province: 'İzmir',
  district: 'Çiğli',
  subjects: [{ subject: 'Matematik', grade: 7 }],
  language: 'tr',
};

/** A clock that starts at a chosen time, runs on, and can be set. */
export function testClock(start = TEST_NOW) {
  let offset = Date.parse(start) - Date.now();
  const clock = () => new Date(Date.now() + offset);
  clock.set = (time) => void (offset = Date.parse(time) - Date.now());
  clock.advance = (ms) => void (offset += ms);
  return clock;
}
