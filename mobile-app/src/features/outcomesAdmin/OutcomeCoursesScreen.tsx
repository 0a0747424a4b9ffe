import { courseKey } from '@divit/domain/outcomes/courses';
import { searchFor } from '@divit/domain/text/text';
import type { Course } from '@divit/domain/validation/fields';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { LongList } from '../../components/LongList';
import { MenuCard } from '../../components/MenuCard';
import { EmptyCard, WhenRead } from '../../components/States';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { SharedContentScreen } from '../admin/SharedContentScreen';
import { CourseDialog } from '../plans/CourseDialog';
import { courseLabel } from '../plans/courseLabel';
import { openCourseScreen } from '../plans/courseRoutes';
import { planStrings } from '../plans/strings';
import { useListedCourses } from '../plans/useCourseOutcomes';
import { outcomesAdminStrings } from './strings';

const openCourse = (course: Course) => openCourseScreen('/admin/outcomes/course', course);
const openImport = () => router.push('/admin/outcomes/import');

export function OutcomeCoursesScreen() {
  const [t, common] = [useStrings(outcomesAdminStrings), useStrings(commonStrings)];
  const [plans, language] = [useStrings(planStrings), useLanguage()];
  const read = useListedCourses();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const matches = searchFor(query);
  const addCourse = { label: t('addCourse'), onPress: () => setAdding(true) };

  return (
    <SharedContentScreen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      actions={<GlyphButton icon="plus" {...addCourse} />}
      footer={<Button icon="upload" label={t('importFile')} onPress={openImport} />}
    >
      <SearchField label={t('searchCourses')} value={query} onChange={setQuery} />
      <WhenRead read={read}>
        {(courses) => (
          <LongList
            items={query ? courses.filter((one) => matches(courseLabel(one, language))) : courses}
            keyOf={courseKey}
            row={(course) => (
              <MenuCard
                icon="book-open"
                title={courseLabel(course, language)}
                hint={plans('outcomeCount', { count: course.outcomeCount })}
                onPress={() => openCourse(course)}
              />
            )}
            empty={
              courses.length > 0 ? (
                <EmptyCard icon="search" title={common('noMatches')} />
              ) : (
                <EmptyCard
                  icon="book-open"
                  title={t('emptyTitle')}
                  message={t('emptyMessage')}
                  action={addCourse}
                />
              )
            }
          />
        )}
      </WhenRead>
      {adding && (
        <CourseDialog title={t('addCourse')} onPick={openCourse} onClose={() => setAdding(false)} />
      )}
    </SharedContentScreen>
  );
}
