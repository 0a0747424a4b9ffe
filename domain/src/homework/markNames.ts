import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import type { MarkStatus } from '../records/kinds/homework';

const strings = defineStrings('markNames', {
  en: { notChecked: 'Not checked', done: 'Done', partial: 'Partial', missing: 'Missing' },
  tr: { notChecked: 'Bakılmadı', done: 'Yaptı', partial: 'Kısmen', missing: 'Yapmadı' },
});

export function markName(status: MarkStatus, language: Language): string {
  return strings.in(language)(status);
}
