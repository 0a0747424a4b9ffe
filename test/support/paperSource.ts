import { randomUUID } from 'node:crypto';
import { starterContent } from '@divit/backend/content/starterContent';
import { blankProfile } from '@divit/domain/account/profile';
import { localize } from '@divit/domain/i18n/language';
import { applyEdit } from '@divit/domain/records/applyEdit';
import { RecordSet } from '@divit/domain/records/recordSet';
import { TEST_PROFILE, TEST_TODAY } from './defaults';

/** What a form or a rule reads, built from edits with no server. `apply` makes a further edit. */
export function paperSource({
  edits = [],
  language = 'tr',
  profile = {},
  today = TEST_TODAY,
  outcomes = [],
} = {}) {
  const records = new RecordSet();
  const [now, content] = [new Date(today), localize(starterContent(), language)];
  const apply = (edit) => applyEdit(records, edit, { today, now, content, newId: randomUUID });
  edits.forEach(apply);

  const account = {
    id: randomUUID(),
    email: 'teacher@example.test',
    language,
    createdAt: now.toISOString(),
  };
  return {
    profile: { ...blankProfile(account), ...TEST_PROFILE, language, ...profile },
    language,
    today,
    records,
    content,
    sharedOutcomes: ({ subject, grade }) =>
      outcomes.filter((one) => one.subject === subject && one.grade === grade),
    apply,
  };
}
