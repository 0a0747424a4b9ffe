import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { useAction } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { courseLabel } from './courseLabel';
import { openCourseScreen } from './courseRoutes';
import { OutcomeDialog } from './OutcomeDialog';
import type { ShownPlan } from './PlanFrame';
import { planStrings } from './strings';
import { usePlanEdits } from './usePlanEdits';

export function PlanMenu({ course, schedule, isOwn }: ShownPlan) {
  const [t, common] = [useStrings(planStrings), useStrings(commonStrings)];
  const { confirm } = useOverlays();
  const { resetMoves, changeOwn } = usePlanEdits(course);
  const [adding, setAdding] = useState(false);
  const hasMoves = schedule.outcomes.some(({ first, usualWeek }) => first !== usualWeek);

  const removal = useAction(async () => {
    const question = { title: t('removeOwn'), message: t('removeOwnMessage'), danger: true };
    if (await confirm({ ...question, action: common('delete') })) {
      await changeOwn(() => [], t('ownRemoved'));
    }
  });

  return (
    <>
      <ActionMenu
        title={courseLabel(course, useLanguage())}
        actions={[
          {
            label: t('lessonPlan'),
            icon: 'edit-3',
            onPress: () => openCourseScreen('/lesson-plan', course),
          },
          isOwn && { label: t('addOutcome'), icon: 'plus', onPress: () => setAdding(true) },
          {
            label: t(isOwn ? 'replaceOwn' : 'bringOwn'),
            icon: 'upload',
            onPress: () => openCourseScreen('/own-outcomes', course),
          },
          hasMoves && { label: t('resetMoves'), icon: 'rotate-ccw', onPress: resetMoves },
          isOwn && { label: t('removeOwn'), icon: 'trash-2', danger: true, onPress: removal.run },
        ]}
      />
      {adding && (
        <OutcomeDialog
          onSave={(added) => changeOwn((own) => [...own, added], common('saved'))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
