import type { Assessment } from '@divit/domain/records/kinds/assessments';
import type { Pupil } from '@divit/domain/records/kinds/students';
import { router } from 'expo-router';
import { memo } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { GlyphButton } from '../../components/Button';
import { pupilLabel } from '../../components/PupilLine';
import { useQuickSave } from '../../hooks/useAction';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { assessmentStrings } from '../assessments/strings';
import { openPaper } from '../papers/openPaper';
import { openExamFindings, openScoreSheet } from './links';
import { scoringStrings } from './strings';

type Props = { assessment: Assessment; /** The student on the pad. */ pupil?: Pupil };

export const ScoringMenu = memo(function ScoringMenu({ assessment, pupil }: Props) {
  const t = useStrings(scoringStrings);
  const about = useStrings(assessmentStrings);
  const common = useStrings(commonStrings);
  const { confirm } = useOverlays();
  const quickSave = useQuickSave();
  const { id, classId, title, kind } = assessment;
  const printForms = (studentId?: string) =>
    openPaper('scoreForms', { classId, assessmentId: id, studentId });

  async function remove() {
    const question = { title: about('deleteTitle', { title }), message: about('deleteMessage') };
    if (!(await confirm({ ...question, action: common('delete'), danger: true }))) return;
    goBack();
    await quickSave({ kind: 'assessments', op: 'delete', data: { id } });
  }

  return (
    <>
      <GlyphButton
        icon="printer"
        label={common('print')}
        onPress={() => openScoreSheet(assessment)}
      />
      <ActionMenu
        title={title}
        actions={[
          kind === 'exam' && {
            label: t('analysis'),
            icon: 'bar-chart-2',
            onPress: () => openExamFindings(assessment),
          },
          { label: t('studentForms'), icon: 'users', onPress: () => printForms() },
          !!pupil && {
            label: t('oneForm', { name: pupilLabel(pupil) }),
            icon: 'user',
            onPress: () => printForms(pupil.id),
          },
          {
            label: common('edit'),
            icon: 'edit-2',
            onPress: () => router.push(`/assessment/edit?id=${id}`),
          },
          {
            label: about('copy'),
            icon: 'copy',
            onPress: () => router.push(`/assessment/new?copyOf=${id}`),
          },
          { label: common('delete'), icon: 'trash-2', danger: true, onPress: remove },
        ]}
      />
    </>
  );
});
