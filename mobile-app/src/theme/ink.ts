import { BRAND, type Tone } from './palette';
import { usePalette } from './theme';

/** A colour for text or an icon. */
export type Ink =
  | Tone
  | 'text'
  | 'muted'
  | 'placeholder'
  | 'action'
  | 'onAction'
  | 'onActionTint'
  | 'onNavy'
  | 'onNavyMuted'
  | 'onGold'
  | 'gold';

export function useInk(ink: Ink): string {
  const palette = usePalette();
  if (ink === 'onNavy' || ink === 'onNavyMuted' || ink === 'onGold' || ink === 'gold')
    return BRAND[ink];
  const colour = palette[ink];
  return typeof colour === 'string' ? colour : colour.text;
}
