import { schoolYearOf } from '../dates/schoolYear';
import { defineStrings } from '../i18n/strings';
import type { PaperOwner } from '../papers/form';
import type { Paper } from '../papers/paper';
import { cleanLine } from '../text/text';
import type { RequestType } from './request';

const strings = defineStrings('requestLetter', {
  en: {
    subject: '{{title}} – {{school}}, Principal {{principal}}',
    greeting: 'Dear {{name}},',
    teacher: 'teacher',
    both: 'The document you asked for is attached twice: a Word file to edit and a PDF to print.',
    pdf: 'The document you asked for is attached as one PDF, ready to print.',
    files: 'The files you picked from the library are attached.',
    manyFiles: '{{count}} files from the library',
    facts: 'School: {{school}}\nPrincipal: {{principal}}\nAcademic year: {{year}}',
    closing: 'You asked for this e-mail in the Divit app.',
  },
  tr: {
    subject: '{{title}} – {{school}}, Okul Müdürü {{principal}}',
    greeting: 'Sayın {{name}},',
    teacher: 'öğretmenimiz',
    both: 'İstediğiniz belge ektedir. Word dosyasını düzenleyebilir, PDF’yi doğrudan yazdırabilirsiniz.',
    pdf: 'İstediğiniz belge, yazdırmaya hazır tek bir PDF olarak ektedir.',
    files: 'Kütüphaneden seçtiğiniz dosyalar ektedir.',
    manyFiles: 'Kütüphaneden {{count}} dosya',
    facts: 'Okul: {{school}}\nOkul müdürü: {{principal}}\nEğitim-öğretim yılı: {{year}}',
    closing: 'Bu e-postayı Divit uygulamasından siz istediniz.',
  },
});

const SCHOOL_YEAR = /\d{4}-\d{4}/;

export type PaperFormat = 'docx' | 'pdf';

/** The mail that carries a request's files. `title` names the request in the app. */
export type Letter = { title: string; subject: string; text: string };

/** The teacher's file is bound as it is, so it has no editable twin. */
export const formatsFor = (type: RequestType): PaperFormat[] =>
  type === 'teacherFile' ? ['pdf'] : ['docx', 'pdf'];

function writeLetter(
  { profile, language }: PaperOwner,
  holds: 'both' | 'pdf' | 'files',
  titles: readonly string[],
  year: string,
): Letter {
  const t = strings.in(language);
  const facts = { school: profile.schoolName, principal: profile.principalName, year };
  const title = cleanLine(titles.join(', '));
  const named = titles.length > 1 ? t('manyFiles', { count: titles.length }) : title;
  const paragraphs = [
    t('greeting', { name: profile.displayName || t('teacher') }),
    t(holds),
    titles.map((one) => `• ${cleanLine(one)}`).join('\n'),
    t('facts', facts),
    t('closing'),
  ];
  return {
    title,
    subject: t('subject', { ...facts, title: named.includes(year) ? named : `${named} (${year})` }),
    text: paragraphs.join('\n\n'),
  };
}

/** Names the year in the paper's own title, which may be an archived class's or the coming one. */
export function paperLetter(owner: PaperOwner, type: RequestType, paper: Paper): Letter {
  const titles = [...(paper.sheets[0]?.title ?? []), paper.name].join(' ');
  const year = SCHOOL_YEAR.exec(titles)?.[0] ?? schoolYearOf(owner.today);
  return writeLetter(owner, formatsFor(type).length > 1 ? 'both' : 'pdf', [paper.name], year);
}

export function libraryLetter(owner: PaperOwner, titles: readonly string[]): Letter {
  return writeLetter(owner, 'files', titles, schoolYearOf(owner.today));
}
