import { entryTypeNames, type EntryType } from '@divit/domain/calendar/entryTypes';
import type { Choice } from '../../components/Choices';
import type { GlyphName } from '../../components/Glyph';
import { useStrings } from '../../lib/i18n/useStrings';
import type { Tone } from '../../theme/palette';

export const ENTRY_SIGNS: Record<EntryType, { icon: GlyphName; tone: Tone }> = {
  term: { icon: 'flag', tone: 'info' },
  holiday: { icon: 'sun', tone: 'success' },
  halfDay: { icon: 'clock', tone: 'warning' },
  commemoration: { icon: 'star', tone: 'neutral' },
  exam: { icon: 'edit-3', tone: 'danger' },
  meeting: { icon: 'users', tone: 'info' },
  personal: { icon: 'bookmark', tone: 'info' },
};

export function useTypeChoices<Type extends EntryType>(types: readonly Type[]): Choice<Type>[] {
  const nameOf = useStrings(entryTypeNames);
  return types.map((value) => ({ value, label: nameOf(value), icon: ENTRY_SIGNS[value].icon }));
}
