import { localize } from '@divit/domain/i18n/language';
import { defineStrings } from '@divit/domain/i18n/strings';
import { clubSignatures } from '../clubSignatures';
import {
  columnsOf,
  factsToFill,
  footnote,
  headed,
  monthTitle,
  narrow,
  paragraph,
  rowLabel,
} from '../formParts';
import { starterForm } from '../starterForm';
import { serviceWork } from './serviceWork';

const strings = defineStrings('starter.communityService', {
  en: {
    title: 'Community Service Plan',
    description:
      'Work on the environment, solidarity and reading from October to May, with partners and products.',
    tags: 'community service|social responsibility|social activities',
    aim: 'Aim: that students notice the needs around them, volunteer to take responsibility for meeting them, and learn to work together.',
    facts: 'Class / Club|Students Taking Part|Parent Volunteers',
    columns: 'MONTH|THEME|WORK TO BE DONE|PARTNERS|EXPECTED PRODUCT',
    note: 'Taking part is voluntary and no money is collected. Work outside school needs parents’ consent and the principal’s approval, and is supervised by a teacher. The names and pictures of those helped are not shared.',
  },
  tr: {
    title: 'Toplum Hizmeti Planı',
    description:
      'Ekimden mayısa çevre, dayanışma ve okuma çalışmaları; iş birlikleri ve beklenen ürünler.',
    tags: 'toplum hizmeti|sosyal sorumluluk|sosyal etkinlik',
    aim: 'Amaç: Öğrencilerin yakın çevrelerindeki ihtiyaçları fark etmeleri, çözüm için gönüllü olarak sorumluluk almaları ve birlikte çalışma alışkanlığı kazanmaları.',
    facts: 'Sınıf / Kulüp|Katılan Öğrenci Sayısı|Gönüllü Veliler',
    columns: 'AY|ÇALIŞMANIN KONUSU|YAPILACAK ÇALIŞMALAR|İŞ BİRLİĞİ|BEKLENEN ÜRÜN',
    note: 'Katılım gönüllüdür ve para toplanmaz. Okul dışındaki çalışmalar veli izni ve okul müdürlüğünün onayıyla, öğretmen gözetiminde yapılır. Destek verilen kişilerin adı ve görüntüsü paylaşılmaz.',
  },
});

export const communityService = starterForm(strings, (source, t) => ({
  orientation: 'landscape',
  ...headed(source, t('title')),
  blocks: [
    factsToFill(t('facts'), 3),
    paragraph(t('aim')),
    footnote(t('note')),
    {
      type: 'table',
      columns: columnsOf(t('columns'), [narrow(72), 2, 6, 2, 2]),
      rows: localize(serviceWork, source.language).map(
        ({ month, theme, work, partners, product }) => [
          rowLabel(monthTitle(source, month)),
          theme,
          work,
          partners,
          product,
        ],
      ),
    },
  ],
  signatures: clubSignatures(source),
}));
