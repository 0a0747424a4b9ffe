import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { useInk, type Ink } from '../theme/ink';

export type GlyphName = ComponentProps<typeof Feather>['name'];

type Props = { name: GlyphName; ink?: Ink; size?: number };

/** A Feather icon. Screen readers skip it, so what holds it carries the label. */
export function Glyph({ name, ink = 'muted', size = 18 }: Props) {
  return <Feather name={name} size={size} color={useInk(ink)} aria-hidden />;
}
