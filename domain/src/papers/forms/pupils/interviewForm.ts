import { z } from 'zod';
import { defineStrings } from '../../../i18n/strings';
import {
  interviewModeName,
  interviewsOfClass,
  type PupilInterview,
} from '../../../pupils/interviews';
import type { SchoolClass } from '../../../records/kinds/classes';
import { INTERVIEW_MODES } from '../../../records/kinds/interviews';
import { capitals } from '../../../text/text';
import { idField } from '../../../validation/fields';
import { missingRecord } from '../../../validation/refusal';
import { defineForm, type PaperOwner } from '../../form';
import type { Sheet } from '../../paper';
import { dateOrDots, orDots, sheetHead, signedName, teacherSigner, tickBox } from '../../parts';

const strings = defineStrings('interviewForm', {
  en: {
    name: 'Parent Interview Form',
    student: 'Student’s Full Name',
    classAndNumber: 'Class and Number',
    parentName: 'Parent Interviewed',
    relation: 'Relation to the Student',
    date: 'Date of Interview',
    mode: 'Held',
    topic: 'Topic',
    notes: 'Notes',
    actions: 'Agreed Actions',
    followUp: 'Follow-up Date',
    parent: 'Parent',
  },
  tr: {
    name: 'Veli Görüşme Formu',
    student: 'Öğrencinin Adı Soyadı',
    classAndNumber: 'Sınıfı ve Numarası',
    parentName: 'Görüşülen Veli',
    relation: 'Öğrenciye Yakınlığı',
    date: 'Görüşme Tarihi',
    mode: 'Görüşme Şekli',
    topic: 'Görüşme Konusu',
    notes: 'Görüşme Notları',
    actions: 'Alınan Kararlar',
    followUp: 'Takip Tarihi',
    parent: 'Veli',
  },
});

/** One family's sheet. With no interview it is the blank form. */
export function interviewSheet(
  owner: PaperOwner,
  schoolClass: Pick<SchoolClass, 'name' | 'subject' | 'grade' | 'academicYear'>,
  interview: Partial<PupilInterview> = {},
): Sheet {
  const { language } = owner;
  const t = strings.in(language);
  const {
    pupil,
    mode,
    parentName = '',
    parentRelation = '',
    topic = '',
    notes = '',
    actions = '',
  } = interview;
  const modes = INTERVIEW_MODES.map((one) =>
    tickBox(one === mode, interviewModeName(one, language)),
  );
  return {
    orientation: 'portrait',
    ...sheetHead(owner, schoolClass.academicYear, capitals(t('name'), language)),
    blocks: [
      {
        type: 'facts',
        facts: [
          { label: t('student'), value: orDots(pupil?.fullName ?? '') },
          {
            label: t('classAndNumber'),
            value: `${orDots(schoolClass.name)} – ${pupil?.number ?? orDots('')}`,
          },
          { label: t('parentName'), value: orDots(parentName) },
          { label: t('relation'), value: orDots(parentRelation) },
          { label: t('date'), value: dateOrDots(interview.date) },
          { label: t('mode'), value: modes.join(' \u00a0 ') },
        ],
      },
      { type: 'box', label: t('topic'), text: topic, minLines: 3 },
      { type: 'box', label: t('notes'), text: notes, minLines: 14 },
      { type: 'box', label: t('actions'), text: actions, minLines: actions ? 4 : 8 },
      {
        type: 'facts',
        facts: [{ label: t('followUp'), value: dateOrDots(interview.followUpDate) }],
      },
    ],
    signatures: {
      signers: [
        teacherSigner(owner, schoolClass),
        { name: signedName(parentName, language), role: t('parent') },
      ],
    },
  };
}

export const interviewForm = defineForm({
  /** With no `interviewId` it holds all of the class's interviews. */
  params: z.object({
    classId: idField,
    interviewId: idField.optional(),
    blank: z.boolean().default(false),
  }),
  build(source, { classId, interviewId, blank }) {
    const { records, language } = source;
    const schoolClass = records.need('classes', classId);
    const held = interviewsOfClass(records, classId).filter(({ id }) => id === (interviewId ?? id));
    if (interviewId && held.length === 0) throw missingRecord();

    const shown = blank || held.length === 0 ? [undefined] : held;
    const whose = (interviewId && shown[0]?.pupil.fullName) || schoolClass.name;
    return {
      name: `${whose} ${strings.in(language)('name')}`,
      language,
      sheets: shown.map((interview) => interviewSheet(source, schoolClass, interview)),
    };
  },
});
