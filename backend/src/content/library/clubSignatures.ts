import { defineStrings } from '@divit/domain/i18n/strings';
import type { PaperOwner } from '@divit/domain/papers/form';
import type { Sheet } from '@divit/domain/papers/paper';
import { approved, inRole, unnamedSigners } from './formParts';

const strings = defineStrings('starter.clubSignatures', {
  en: {
    adviser: 'Advising Teacher',
    others: 'Student Club Representative|Chair of the Social Activities Board',
    verdict: 'AUTHORISED',
  },
  tr: {
    adviser: 'Danışman Öğretmen',
    others: 'Öğrenci Kulübü Temsilcisi|Sosyal Etkinlikler Kurul Başkanı',
    verdict: 'OLUR',
  },
});

export function clubSignatures(owner: PaperOwner): Sheet['signatures'] {
  const t = strings.in(owner.language);
  return approved(
    owner,
    [inRole(owner, t('adviser')), ...unnamedSigners(t('others'))],
    t('verdict'),
  );
}
