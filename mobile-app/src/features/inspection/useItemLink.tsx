import type { SchoolYear } from '@divit/domain/dates/schoolYear';
import {
  CLASS_HOLDINGS,
  isClassPart,
  MEETING_OF_PART,
  type ClassPart,
} from '@divit/domain/inspection/holdings';
import type { InspectionTarget } from '@divit/domain/inspection/targets';
import { classesOfYear } from '@divit/domain/records/classesOfYear';
import { router } from 'expo-router';
import { useState } from 'react';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { useRecords } from '../../hooks/useRecords';
import { useStrings } from '../../lib/i18n/useStrings';
import { SCREEN_OF_TARGET, SECTION_OF_PART } from './links';
import { inspectionStrings } from './strings';

const openSection = (classId: string, part: ClassPart) =>
  router.push(`/class/${classId}?section=${SECTION_OF_PART[part]}`);

/** Opens the screen that makes an item. `classQuestion` asks which class, when she has several. */
export function useItemLink(year: SchoolYear) {
  const t = useStrings(inspectionStrings);
  const [asked, setAsked] = useState<ClassPart>();
  const classes = useRecords((records) =>
    classesOfYear(records, year).map(({ id, name, subject }) => ({
      value: id,
      label: `${name} ${subject}`,
      hint: asked && CLASS_HOLDINGS[asked](records, id) === 0 ? t('nothingYet') : undefined,
    })),
  );

  function follow(target: InspectionTarget) {
    const [first, second] = classes;
    const inYear = target in MEETING_OF_PART ? `&academicYear=${year}` : '';
    if (!isClassPart(target)) router.push(SCREEN_OF_TARGET[target] + inYear);
    else if (!first) router.dismissTo('/classes');
    else if (second) setAsked(target);
    else openSection(first.value, target);
  }

  const classQuestion = asked && (
    <ChoiceDialog
      label={t('whichClass')}
      choices={classes}
      value={null}
      onChange={(classId) => openSection(classId, asked)}
      onClose={() => setAsked(undefined)}
    />
  );
  return { follow, classQuestion };
}
