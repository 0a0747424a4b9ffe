import { defineStrings } from '@divit/domain/i18n/strings';
import { teacherFile } from '@divit/domain/papers/forms/school/teacherFile';
import {
  asSubjectTeacher,
  columnsOf,
  headed,
  narrow,
  numberedRows,
  ROW_NUMBER,
  tableToFill,
} from '../formParts';
import { blankSource } from '../blankSource';
import { starterForm } from '../starterForm';

const strings = defineStrings('starter.fileCover', {
  en: {
    title: 'Cover of the Teacher’s File',
    description:
      'A cover with your school, year, name and subjects, then a list of what the file holds.',
    tags: 'teacher’s file|cover|inspection',
    contents: 'Papers in the File',
    columns: 'NO.|PAPER|FILED|NOTES',
  },
  tr: {
    title: 'Öğretmen Dosyası Kapağı',
    description:
      'Okul, yıl, ad ve derslerinizle kapak; ardından dosyada bulunacak belgelerin listesi.',
    tags: 'öğretmen dosyası|kapak|denetim',
    contents: 'Dosyada Bulunan Belgeler',
    columns: 'S.NO|BELGE|VAR|AÇIKLAMA',
  },
});

export const fileCover = starterForm(strings, (source, t) => {
  const emptyFile = teacherFile.build(blankSource(source), teacherFile.params.parse({ parts: [] }));
  const papers = [...source.content['inspection-items']]
    .sort((a, b) => a.position - b.position)
    .map(({ label }, index) => [String(index + 1), label]);
  const columns = columnsOf(t('columns'), [ROW_NUMBER, 3, narrow(44), 2]);
  return [
    ...emptyFile.sheets.slice(0, 1),
    {
      orientation: 'portrait',
      ...headed(source, t('contents')),
      blocks: [tableToFill(columns, papers.length > 0 ? papers : numberedRows(20))],
      signatures: { signers: [asSubjectTeacher(source)] },
    },
  ];
});
