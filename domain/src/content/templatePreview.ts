import { schoolYearOf } from '../dates/schoolYear';
import type { PaperOwner, PaperSource } from '../papers/form';
import { groupReport } from '../papers/forms/meetings/groupReport';
import type { Paper } from '../papers/paper';
import { principalApproval, sheetHead, teacherSigner } from '../papers/parts';
import { RecordSet } from '../records/recordSet';
import { NO_CONTENT } from './sharedContent';
import { MEETING_KINDS, meetingKey, type PaperTemplate } from './templates';
import { templateText } from './templateText';

const SAMPLE_GRADES = { any: 7, primary: 2, secondary: 7 };

/** The paper that a teacher with the owner's details would get if `edited` were saved among `held`. */
export function templatePreview(
  owner: PaperOwner,
  held: readonly PaperTemplate[],
  edited: PaperTemplate,
): Paper {
  const templates = [...held.filter(({ id }) => id !== edited.id), edited];
  const source: PaperSource = {
    ...owner,
    records: new RecordSet(),
    content: { ...NO_CONTENT, templates },
    sharedOutcomes: () => [],
  };
  const grade = SAMPLE_GRADES[edited.stage];
  const meeting = MEETING_KINDS.find((kind) => meetingKey(kind) === edited.key);
  if (meeting) return groupReport.build(source, { ...meeting, grade });

  return {
    name: edited.title,
    language: owner.language,
    sheets: [
      {
        orientation: 'portrait',
        ...sheetHead(owner, schoolYearOf(owner.today)),
        blocks: [{ type: 'text', text: templateText(source, edited.key, { grade }) }],
        signatures: { signers: [teacherSigner(owner)], approval: principalApproval(owner) },
      },
    ],
  };
}
