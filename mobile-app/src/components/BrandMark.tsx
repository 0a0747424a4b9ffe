import { Image } from 'react-native';
import mark from '../../assets/mark.png';

/** Divit's mark, for a navy or blue ground. */
export function BrandMark({ size }: { size: number }) {
  return <Image source={mark} alt="" aria-hidden style={{ width: size, height: size }} />;
}
