import type { Profile } from '@divit/domain/account/profile';
import type { SharedContent } from '@divit/domain/content/sharedContent';
import type { Language } from '@divit/domain/i18n/language';
import type { RecordReader } from '@divit/domain/records/recordSet';
import { sameValue } from '@divit/domain/records/sameValue';
import { useSelector } from '@legendapp/state/react';
import { useRef } from 'react';
import { useLanguage } from '../lib/i18n/useStrings';
import { useDesk } from '../providers/session';

/**
 * Derives plain data from the teacher's records. `select` runs again when a kind that it read
 * changes, and the component redraws only if the result differs. It must allow for a record
 * having just been deleted: use `get`, not `need`.
 */
export function useRecords<Value>(select: (records: RecordReader) => Value): Value {
  const { records } = useDesk().ledger;
  const last = useRef<Value>(undefined);
  return useSelector(() => {
    const value = select(records);
    if (!sameValue(last.current, value)) last.current = value;
    return last.current as Value;
  });
}

export function useOwnProfile(): Profile {
  const { ledger } = useDesk();
  const profile = useSelector(() => ledger.profile.get());
  if (!profile) throw new Error('Screens open only after the first sync');
  return profile;
}

/** For any text that Divit suggests and a paper will carry. It may differ from the screens'. */
export const usePaperLanguage = (): Language => useOwnProfile().language;

/** The calendar, default criteria, checklist and templates, in the screens' language unless told. */
export function useSharedContent(language?: Language): SharedContent {
  const { ledger } = useDesk();
  const onScreen = useLanguage();
  return useSelector(() => ledger.content.get()[language ?? onScreen]);
}
