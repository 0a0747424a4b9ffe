import { schoolYearOf } from '@divit/domain/dates/schoolYear';
import {
  PRIVATE_FILE_PARTS,
  USUAL_FILE_PARTS,
  type FileChoice,
} from '@divit/domain/inspection/fileChoice';
import { FILE_PARTS } from '@divit/domain/inspection/targets';
import { classesOfYear } from '@divit/domain/records/classesOfYear';
import { schoolYearField } from '@divit/domain/validation/fields';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SummaryBand } from '../../components/Figures';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { useFindings } from '../inspection/useFindings';
import { PreviewAndSend } from '../papers/PreviewAndSend';
import { FileClasses } from './FileClasses';
import { FileParts } from './FileParts';
import { teacherFileStrings } from './strings';

const ORDINARY_PARTS = FILE_PARTS.filter((part) => !PRIVATE_FILE_PARTS.includes(part));

function useToggled<Item>(initial: Item[]) {
  const [items, setItems] = useState(initial);
  const toggle = (item: Item) =>
    setItems((held) =>
      held.includes(item) ? held.filter((one) => one !== item) : [...held, item],
    );
  return [items, toggle] as const;
}

export function TeacherFileScreen() {
  const t = useStrings(teacherFileStrings);
  const thisYear = schoolYearOf(useToday());
  const year = schoolYearField.catch(thisYear).parse(useLocalSearchParams().academicYear);
  const classes = useRecords((records) => classesOfYear(records, year));
  const [parts, togglePart] = useToggled(USUAL_FILE_PARTS);
  const [leftOut, toggleClass] = useToggled<string>([]);

  const classIds = classes.map(({ id }) => id).filter((id) => !leftOut.includes(id));
  const params: FileChoice = {
    academicYear: year,
    parts,
    ...(leftOut.length > 0 && { classIds }),
  };
  const findings = useFindings(year, params.classIds);
  const withGaps = parts.filter((part) => findings[part]?.some(({ lacking }) => lacking));
  const ticks = { chosen: parts, findings, onToggle: togglePart };

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle', { year })}
      footer={<PreviewAndSend form="teacherFile" params={params} disabled={parts.length === 0} />}
    >
      <SummaryBand
        figures={[
          { label: t('classes'), value: classIds.length, icon: 'users' },
          { label: t('parts'), value: parts.length, icon: 'layers' },
          { label: t('withGaps'), value: withGaps.length, icon: 'alert-circle' },
        ]}
      />
      <FileClasses classes={classes} leftOut={leftOut} onToggle={toggleClass} />
      <SectionHead title={t('chosen')} hint={t('gapsHint')} />
      <FileParts {...ticks} offered={ORDINARY_PARTS} />
      <SectionHead title={t('sensitive')} hint={t('sensitiveHint')} />
      <FileParts {...ticks} offered={PRIVATE_FILE_PARTS} />
    </Screen>
  );
}
