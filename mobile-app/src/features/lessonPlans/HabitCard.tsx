import { teachingHabits } from '@divit/domain/plans/lessonActivities';
import { coursePlanOf, planSettingsEdit } from '@divit/domain/plans/ownPlan';
import { habitField, LONGEST_HABIT } from '@divit/domain/records/kinds/coursePlans';
import type { Course } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { TextPrompt } from '../../components/forms/TextPrompt';
import { MenuCard } from '../../components/MenuCard';
import { useOwnProfile, useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { lessonPlanStrings } from './strings';

const ICONS = { methods: 'compass', materials: 'package' } as const;

/** Her usual methods or materials, as the plan will print them. */
export function HabitCard({ course, habit }: { course: Course; habit: keyof typeof ICONS }) {
  const t = useStrings(lessonPlanStrings);
  const { ledger, save } = useDesk();
  const { language } = useOwnProfile();
  const text = useRecords(
    (records) => teachingHabits(coursePlanOf(records, course), language)[habit],
  );
  const [editing, setEditing] = useState(false);
  return (
    <>
      <MenuCard icon={ICONS[habit]} title={t(habit)} hint={text} onPress={() => setEditing(true)} />
      {editing && (
        <TextPrompt
          bare
          title={t(habit)}
          label={t(habit)}
          hint={t('blankHint')}
          lines={4}
          limit={LONGEST_HABIT}
          rule={habitField}
          initial={text}
          onSave={(typed) => save(planSettingsEdit(ledger.records, course, { [habit]: typed }))}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
