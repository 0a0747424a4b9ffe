import { showDay } from '../../../dates/dayNames';
import { defineStrings } from '../../../i18n/strings';
import { fileChoiceSchema, scopeOfFile, type FileScope } from '../../../inspection/fileChoice';
import { distinct } from '../../../lists';
import { cleanLine } from '../../../text/text';
import { defineForm, type PaperOwner } from '../../form';
import type { Sheet } from '../../paper';
import { orDots, sheetHead, signedName } from '../../parts';
import { coursesToFetch } from '../plans/planSource';
import { filePapers } from './filePapers';

const strings = defineStrings('teacherFilePaper', {
  en: {
    name: '{{year}} Teacher’s File',
    title: 'TEACHER’S FILE',
    contents: 'CONTENTS',
    nothing: 'No documents have been prepared for this year yet.',
    school: 'School',
    teacher: 'Teacher',
    subjects: 'Subjects',
    classes: 'Classes',
    principal: 'Principal',
    date: 'Prepared on',
  },
  tr: {
    name: '{{year}} Öğretmen Dosyası',
    title: 'ÖĞRETMEN DOSYASI',
    contents: 'İÇİNDEKİLER',
    nothing: 'Bu yıl için henüz belge hazırlanmamıştır.',
    school: 'Okul',
    teacher: 'Öğretmen',
    subjects: 'Dersler',
    classes: 'Sınıflar',
    principal: 'Okul Müdürü',
    date: 'Düzenlenme Tarihi',
  },
});

function coverOf(owner: PaperOwner, { year, classes, courses }: FileScope): Sheet {
  const { profile, language, today } = owner;
  const t = strings.in(language);
  const { letterhead, title } = sheetHead(owner, year);
  const listed = (names: string[]) => orDots(distinct(names).join(', '));
  const facts = [
    { label: t('school'), value: orDots(profile.schoolName) },
    { label: t('teacher'), value: signedName(profile.displayName, language) },
    { label: t('subjects'), value: listed(courses.map(({ subject }) => subject)) },
    { label: t('classes'), value: listed(classes.map(({ name }) => name)) },
    { label: t('principal'), value: signedName(profile.principalName, language) },
    { label: t('date'), value: showDay(today) },
  ];
  return {
    orientation: 'portrait',
    letterhead,
    title: [],
    blocks: [
      { type: 'space', height: 190 },
      { type: 'text', text: title.join('\n'), size: 'large', align: 'center' },
      { type: 'text', text: t('title'), size: 'cover', align: 'center', bold: true },
      { type: 'space', height: 190 },
      { type: 'facts', facts },
    ],
  };
}

export const teacherFile = defineForm({
  params: fileChoiceSchema,
  // Even when she picks some: the server builds a whole account's paper away from its event loop.
  classes: () => 'all',
  courses(source, choice) {
    const hasPlans = choice.parts.includes('annualPlan') || choice.parts.includes('lessonPlan');
    const courses = hasPlans ? scopeOfFile(source, choice).courses : [];
    return courses.flatMap((course) => coursesToFetch(source, course));
  },
  build(source, choice) {
    const { language } = source;
    const t = strings.in(language);
    const scope = scopeOfFile(source, choice);
    const { year } = scope;

    const filed = filePapers({ ...source, ...choice, ...scope }).flatMap(({ name, sheets }) => {
      const contentsEntry = cleanLine(name.replace(year, ''));
      return sheets.map((sheet, at) => ({
        ...sheet,
        contentsEntry: at === 0 ? contentsEntry : undefined,
      }));
    });
    const contents: Sheet = {
      orientation: 'portrait',
      letterhead: [],
      title: [t('contents')],
      blocks: [filed.length > 0 ? { type: 'contents' } : { type: 'text', text: t('nothing') }],
    };
    return {
      name: t('name', { year }),
      language,
      sheets: [coverOf(source, scope), contents, ...filed],
    };
  },
});
