import { countFrom } from '../../../lists';
import { decisionsOf } from '../../../meetings/agenda';
import { meetingOf, type Meeting } from '../../../meetings/meeting';
import {
  heldInItsTerm,
  isMidTerm,
  meetingKindSchema,
  REGULAR_TERMS,
} from '../../../meetings/kinds';
import { capitals, cleanLine } from '../../../text/text';
import {
  gradeField,
  idField,
  LAST_GRADE,
  schoolYearField,
  subjectField,
} from '../../../validation/fields';
import { defineForm, type PaperOwner } from '../../form';
import type { Block, Signer } from '../../paper';
import {
  classTitle,
  dateOrDots,
  DOTTED_LINE,
  formTeacherSigner,
  orDots,
  principalApproval,
  sheetHead,
  signedName,
} from '../../parts';
import { parentsCircular } from './parentsCircular';
import { minutesStrings as strings } from './strings';

/** Places to sign when she has named no one. From grade 5 a class has a teacher for each subject. */
function unnamedMembers({ draft, circle, members, attendees }: Meeting): number {
  if (draft.meetingType === 'classBoard' && !circle.primary) return attendees.length === 0 ? 10 : 0;
  return members.length === 0 ? 2 : 0;
}

function namesOf({ language }: PaperOwner, { circle, draft: { meetingType, term } }: Meeting) {
  const t = strings.in(language);
  const ofGroup = meetingType === 'subjectGroup';
  const rest = t(meetingType, { term: t(ofGroup && !isMidTerm(term) ? `group.${term}` : term) });
  const className = circle.schoolClass?.name ?? '';
  const who = ofGroup ? circle.subject : className && t('ofClass', { name: className });
  const heading = ofGroup
    ? orDots(capitals(circle.subject, language))
    : classTitle({ name: orDots(className) }, language);
  return { name: cleanLine(`${who} ${rest}`), title: `${heading} ${capitals(rest, language)}` };
}

function factBlocks({ language }: PaperOwner, meeting: Meeting): Block[] {
  const { draft, chair, members } = meeting;
  const t = strings.in(language);
  const unnamed = unnamedMembers(meeting) > 0 ? [DOTTED_LINE] : [];
  const others = draft.meetingType === 'parents' ? [t('parentsPresent')] : unnamed;
  // Counted apart, so that holding one never renumbers minutes that are already signed.
  const number = isMidTerm(draft.term)
    ? t(`number.${draft.term}`)
    : String(REGULAR_TERMS.indexOf(draft.term) + 1);
  return [
    {
      type: 'facts',
      facts: [
        { label: t('number'), value: number },
        { label: t('date'), value: dateOrDots(draft.date) },
        { label: t('time'), value: orDots(draft.time) },
        { label: t('place'), value: orDots(draft.place) },
        { label: t('chair'), value: orDots(chair) },
        { label: t('present'), value: [chair, ...members, ...others].filter(Boolean).join(', ') },
      ],
    },
  ];
}

const numbered = (items: string[]): Block => ({
  type: 'list',
  numbered: true,
  items: items.length > 0 ? items : [DOTTED_LINE],
});

export const agendaList = (agenda: Meeting['agenda']) => numbered(agenda.map(({ title }) => title));

function agendaBlocks({ language }: PaperOwner, { agenda }: Meeting): Block[] {
  const t = strings.in(language);
  return [
    { type: 'heading', text: t('agenda') },
    agendaList(agenda),
    { type: 'heading', text: t('discussion') },
    ...agenda.flatMap(({ title, text }, index): Block[] => [
      { type: 'heading', text: `${index + 1}. ${title}` },
      { type: 'text', text },
    ]),
    { type: 'heading', text: t('decisions') },
    numbered(decisionsOf(agenda)),
  ];
}

function signersOf(owner: PaperOwner, meeting: Meeting): Signer[] {
  const { draft, circle, chair, members } = meeting;
  const t = strings.in(owner.language);
  const signer = (name: string, role: string) => ({ name: signedName(name, owner.language), role });
  const member = (name: string) => signer(name, t('member'));

  if (draft.meetingType === 'parents') {
    const host = draft.chair
      ? signer(chair, t('chair'))
      : formTeacherSigner(owner, circle.grade ?? LAST_GRADE);
    return [host, ...members.map(member), signer('', t('parentsVoice'))];
  }
  return [
    signer(chair, t(draft.meetingType === 'subjectGroup' ? 'groupChair' : 'boardChair')),
    ...members.map(member),
    ...countFrom(1, unnamedMembers(meeting)).map(() => member('')),
  ];
}

export const groupReport = defineForm({
  params: meetingKindSchema
    .extend({
      subject: subjectField.optional(),
      grade: gradeField.optional(),
      classId: idField.optional(),
      academicYear: schoolYearField.optional(),
    })
    .check(heldInItsTerm),
  // With no class named, a parents' meeting may still list the students of her only one.
  classes: ({ meetingType, classId }) => {
    if (meetingType !== 'parents') return [];
    return classId ? [classId] : 'all';
  },
  build(source, choice) {
    const meeting = meetingOf(source, choice);
    const { name, title } = namesOf(source, meeting);
    return {
      name: `${meeting.year} ${name}`,
      language: source.language,
      sheets: [
        {
          orientation: 'portrait',
          ...sheetHead(source, meeting.year, title),
          blocks: [...factBlocks(source, meeting), ...agendaBlocks(source, meeting)],
          signatures: { signers: signersOf(source, meeting), approval: principalApproval(source) },
        },
        ...(choice.meetingType === 'parents' ? [parentsCircular(source, meeting)] : []),
      ],
    };
  },
});
