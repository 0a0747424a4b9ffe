/** Printing and sharing that only record what they were asked for. */
export function recordedPaperServices() {
  return { shareFile: jest.fn(async () => undefined), clearFiles: jest.fn(async () => undefined) };
}
