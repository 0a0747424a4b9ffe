import { outcomeSearch, type Outcome } from '@divit/domain/outcomes/outcome';
import type { Course } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { GoneScreen } from '../../components/GoneScreen';
import { LongList } from '../../components/LongList';
import { EmptyCard, WhenRead } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useServices } from '../../providers/session';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { useConfirmRemoval } from '../admin/useContentAdmin';
import { courseLabel } from '../plans/courseLabel';
import { useLinkedCourse } from '../plans/courseRoutes';
import { UnplacedOutcomeCard } from '../plans/OutcomeCard';
import { OutcomeDialog } from '../plans/OutcomeDialog';
import { planStrings } from '../plans/strings';
import { useSharedOutcomes } from '../plans/useCourseOutcomes';
import { outcomesAdminStrings } from './strings';
import { useOutcomeWrites } from './useOutcomeWrites';

const WORDS_IN_A_NAME = 6;
const nameOf = ({ code, text }: Outcome) => code || text.split(/\s/, WORDS_IN_A_NAME).join(' ');

function CourseOutcomes({ course }: { course: Course }) {
  const [t, common] = [useStrings(outcomesAdminStrings), useStrings(commonStrings)];
  const plans = useStrings(planStrings);
  const title = courseLabel(course, useLanguage());
  const { newId } = useServices();
  const [read, writes] = [useSharedOutcomes(course), useOutcomeWrites()];
  const confirmRemoval = useConfirmRemoval();
  const [query, setQuery] = useState('');
  // Chosen when the form opens, so that saving again after a lost answer adds no second copy.
  const [addedId, setAddedId] = useState<string>();
  const [editing, setEditing] = useState<Outcome>();
  const count = read.data?.length;
  const add = { label: plans('addOutcome'), onPress: () => setAddedId(newId()) };

  const courseRemoval = useAction(async () => {
    if (await confirmRemoval(title)) await writes.removeCourse(course).then(goBack);
  });

  async function remove(outcome: Outcome) {
    if (!(await confirmRemoval(nameOf(outcome)))) return;
    await writes.remove(outcome);
    setEditing(undefined);
  }

  return (
    <SharedContentScreen
      title={title}
      subtitle={count ? plans('outcomeCount', { count }) : undefined}
      scroll={false}
      actions={
        !!count && (
          <GlyphButton icon="trash-2" label={t('deleteCourse')} onPress={courseRemoval.run} />
        )
      }
      footer={!!count && <Button icon="plus" {...add} />}
    >
      <SearchField label={plans('search')} value={query} onChange={setQuery} />
      <WhenRead read={read}>
        {(outcomes) => (
          <LongList
            items={outcomes.filter(outcomeSearch(query))}
            keyOf={({ id }) => id}
            row={(outcome) => (
              <UnplacedOutcomeCard outcome={outcome} onEdit={() => setEditing(outcome)} />
            )}
            empty={
              count ? (
                <EmptyCard icon="search" title={common('noMatches')} />
              ) : (
                <EmptyCard
                  icon="book-open"
                  title={t('emptyTitle')}
                  message={t('courseEmptyMessage')}
                  action={add}
                />
              )
            }
          />
        )}
      </WhenRead>
      {!!addedId && (
        <OutcomeDialog
          onSave={(fields) => writes.add({ ...fields, ...course, id: addedId })}
          onClose={() => setAddedId(undefined)}
        />
      )}
      {editing && (
        <OutcomeDialog
          outcome={editing}
          onSave={(fields) => writes.amend(editing, fields)}
          onDelete={() => remove(editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </SharedContentScreen>
  );
}

export function CourseOutcomesScreen() {
  const course = useLinkedCourse();
  return course ? <CourseOutcomes course={course} /> : <GoneScreen />;
}
