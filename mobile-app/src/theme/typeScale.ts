import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_500Medium } from '@expo-google-fonts/public-sans/500Medium';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import Feather from '@expo/vector-icons/Feather';

const FACES = {
  PublicSans_400Regular,
  PublicSans_500Medium,
  PublicSans_600SemiBold,
  PublicSans_700Bold,
};

export const FONT_FILES = { ...FACES, ...Feather.font };

const step = (fontSize: number, lineHeight: number, fontFamily: keyof typeof FACES) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const TYPE_SCALE = {
  display: step(34, 42, 'PublicSans_700Bold'),
  title: step(20, 28, 'PublicSans_700Bold'),
  section: step(18, 24, 'PublicSans_700Bold'),
  cardTitle: step(16, 22, 'PublicSans_700Bold'),
  input: step(16, 22, 'PublicSans_400Regular'),
  body: step(14, 22, 'PublicSans_400Regular'),
  strong: step(14, 22, 'PublicSans_600SemiBold'),
  small: step(13, 20, 'PublicSans_400Regular'),
  label: step(12, 18, 'PublicSans_600SemiBold'),
  caption: step(11, 16, 'PublicSans_500Medium'),
};

export type TypeStep = keyof typeof TYPE_SCALE;
