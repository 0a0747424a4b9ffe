import { defineStrings } from '@divit/domain/i18n/strings';
import { DOTTED_LINE } from '@divit/domain/papers/parts';
import { clubSignatures } from '../clubSignatures';
import {
  boxesToFill,
  columnsOf,
  factsToFill,
  headed,
  numberedRows,
  ROW_NUMBER,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.clubReport', {
  en: {
    title: 'Club Activity Report',
    description: 'An account of what a club did in the term, and of what it could not do.',
    tags: 'club|report|social activities',
    heading: 'Club Activity Report',
    facts:
      'Term=( ) First   ( ) Second|Members|Meetings Held|Date of Report=..... / ..... / ..........',
    columns: 'NO.|DATE|ACTIVITY|TOOK PART|PRODUCT / RESULT',
    boxes: 'Community Service|Activities Planned but Not Held, and Why|Suggestions for Next Term',
    records:
      'e-Okul Records=( ) Entered   ( ) Not entered|Enclosures=( ) List of members   ( ) Minutes   ( ) Samples of work',
  },
  tr: {
    title: 'Kulüp Faaliyet Raporu',
    description: 'Kulübün dönem içinde yaptığı ve yapamadığı etkinliklerin dökümü.',
    tags: 'kulüp|rapor|sosyal etkinlik',
    heading: 'Kulübü Faaliyet Raporu',
    facts:
      'Dönem=( ) 1. Dönem   ( ) 2. Dönem|Üye Sayısı|Yapılan Toplantı Sayısı|Rapor Tarihi=..... / ..... / ..........',
    columns: 'S.NO|TARİH|YAPILAN ETKİNLİK|KATILIMCI SAYISI|ÜRÜN / SONUÇ',
    boxes:
      'Toplum Hizmeti Çalışmaları|Planlandığı Hâlde Yapılamayan Etkinlikler ve Nedenleri|Gelecek Dönem İçin Öneriler',
    records:
      'e-Okul Kayıtları=( ) İşlendi   ( ) İşlenmedi|Ekler=( ) Üye listesi   ( ) Toplantı tutanakları   ( ) Etkinlik örnekleri',
  },
});

export const clubReport = starterForm(strings, (source, t) => ({
  orientation: 'portrait',
  ...headed(source, t('heading'), DOTTED_LINE),
  blocks: [
    factsToFill(t('facts'), 2),
    tableToFill(columnsOf(t('columns'), [ROW_NUMBER, 2, 6, 2, 4]), numberedRows(8)),
    ...boxesToFill(t('boxes'), 3),
    factsToFill(t('records')),
  ],
  signatures: clubSignatures(source),
}));
