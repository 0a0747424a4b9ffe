import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import { defineStrings } from '@divit/domain/i18n/strings';
import type { Block } from '@divit/domain/papers/paper';
import { gradeName, orDots, sheetHead, signedName } from '@divit/domain/papers/parts';
import {
  asSubjectTeacher,
  columnsOf,
  headed,
  narrow,
  numberedRows,
  ROW_NUMBER,
  tableToFill,
} from '../formParts';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.fileCover', {
  en: {
    title: 'Cover of the Teacher’s File',
    description:
      'A cover with your school, year, name and subjects, then a list of what the file holds.',
    tags: 'teacher’s file|cover|inspection',
    cover: 'TEACHER’S FILE',
    contents: 'Papers in the File',
    columns: 'NO.|PAPER|FILED|NOTES',
  },
  tr: {
    title: 'Öğretmen Dosyası Kapağı',
    description:
      'Okul, yıl, ad ve derslerinizle kapak; ardından dosyada bulunacak belgelerin listesi.',
    tags: 'öğretmen dosyası|kapak|denetim',
    cover: 'ÖĞRETMEN DOSYASI',
    contents: 'Dosyada Bulunan Belgeler',
    columns: 'S.NO|BELGE|VAR|AÇIKLAMA',
  },
});

export const fileCover = starterForm(strings, (source, t) => {
  const { profile, language, content } = source;
  const centred = (text: string, size: 'large' | 'cover'): Block => ({
    type: 'text',
    align: 'center',
    bold: size === 'cover',
    size,
    text,
  });
  const courses = profile.subjects.map(
    ({ subject, grade }) => `${subject} (${gradeName(grade, language)})`,
  );
  const papers = [...content['inspection-items']]
    .sort((a, b) => a.position - b.position)
    .map(({ label }, index) => [String(index + 1), label]);
  return [
    {
      orientation: 'portrait',
      ...sheetHead(source, schoolYearOf(source.today)),
      blocks: [
        { type: 'space', height: 170 },
        centred(t('cover'), 'cover'),
        { type: 'space', height: 90 },
        centred(signedName(profile.displayName, language), 'large'),
        centred(orDots(courses.join(', ')), 'large'),
      ],
    },
    {
      orientation: 'portrait',
      ...headed(source, t('contents')),
      blocks: [
        tableToFill(
          columnsOf(t('columns'), [ROW_NUMBER, 3, narrow(44), 2]),
          papers.length > 0 ? papers : numberedRows(20),
        ),
      ],
      signatures: { signers: [asSubjectTeacher(source)] },
    },
  ];
});
