import { templateText } from '../../../content/templateText';
import { groupInto } from '../../../lists';
import { foldText } from '../../../text/text';
import { defineForm, type PaperOwner } from '../../form';
import type { Block, Signer } from '../../paper';
import {
  gradeName,
  orDots,
  principalApproval,
  sheetHead,
  signedName,
  teacherSigner,
} from '../../parts';
import { annualPlanStrings as strings } from './annualStrings';
import { annualTable } from './annualTable';
import {
  coursesToFetch,
  courseTitle,
  courseYearOf,
  planParams,
  type CourseYear,
} from './planSource';

function headerFacts({ profile, language }: PaperOwner, plan: CourseYear): Block {
  const t = strings.in(language);
  const [hours, weeks] = [plan.weeklyHours, plan.weeks.length];
  const total = hours ? t('total', { hours, weeks, total: hours * weeks }) : '';
  return {
    type: 'facts',
    perRow: 3,
    facts: [
      { label: t('school'), value: orDots(profile.schoolName) },
      { label: t('course'), value: `${plan.subject} / ${gradeName(plan.grade, language)}` },
      { label: t('teacher'), value: orDots(profile.displayName) },
      { label: t('year'), value: plan.year },
      { label: t('weeklyHours'), value: orDots(total) },
      { label: t('principal'), value: orDots(profile.principalName) },
    ],
  };
}

/** She and her colleagues, each once even if she listed herself among them. */
function subjectGroup(owner: PaperOwner, plan: CourseYear): Signer[] {
  const { displayName, colleagues } = owner.profile;
  const { role } = teacherSigner(owner, plan);
  return [...groupInto([displayName, ...colleagues], foldText).values()].map(([name = '']) => ({
    name: signedName(name, owner.language),
    role,
  }));
}

export const annualPlan = defineForm({
  params: planParams,
  courses: coursesToFetch,
  build(source, params) {
    const { language, profile } = source;
    const t = strings.in(language);
    const plan = courseYearOf(source, params);
    const { subject, grade, year } = plan;
    const note = templateText(source, 'planNote', { subject, grade, year });
    const closing: Block[] = note ? [{ type: 'text', text: note, size: 'small' }] : [];

    return {
      name: t('name', { year, subject, grade: gradeName(grade, language) }),
      language,
      sheets: [
        {
          orientation: 'landscape',
          ...sheetHead(source, year, t('title', { course: courseTitle(source, plan) })),
          blocks: [headerFacts(source, plan), annualTable(source, plan), ...closing],
          signatures: {
            caption: t('caption', { school: orDots(profile.schoolName), year }),
            signers: subjectGroup(source, plan),
            approval: principalApproval(source),
          },
        },
      ],
    };
  },
});
