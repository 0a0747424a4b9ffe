import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';

const FACES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FONT_FILES = { ...FACES, ...Feather.font };

const step = (fontSize: number, lineHeight: number, fontFamily: keyof typeof FACES) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const TYPE_SCALE = {
  display: step(34, 42, 'Inter_700Bold'),
  title: step(20, 28, 'Inter_700Bold'),
  section: step(18, 24, 'Inter_700Bold'),
  cardTitle: step(16, 22, 'Inter_700Bold'),
  input: step(16, 22, 'Inter_400Regular'),
  body: step(14, 22, 'Inter_400Regular'),
  strong: step(14, 22, 'Inter_600SemiBold'),
  small: step(13, 20, 'Inter_400Regular'),
  label: step(12, 18, 'Inter_600SemiBold'),
  caption: step(11, 16, 'Inter_500Medium'),
};

export type TypeStep = keyof typeof TYPE_SCALE;
