import { View } from 'react-native';

/** Printing and sharing that only record what they were asked for. The preview holds its `html`. */
export function recordedPaperServices() {
  const recorded = () => jest.fn(async () => undefined);
  return {
    printPaper: recorded(),
    sharePaper: recorded(),
    shareFile: recorded(),
    clearFiles: recorded(),
    PaperView: ({ html, label }) => <View testID="paper" aria-label={label} html={html} />,
  };
}
