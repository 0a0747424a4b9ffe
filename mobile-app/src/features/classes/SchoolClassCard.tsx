import { classFigures } from '@divit/domain/classes/classContents';
import type { Day } from '@divit/domain/dates/days';
import { gradeName } from '@divit/domain/papers/parts';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { router } from 'expo-router';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { InsetFigures } from '../../components/Figures';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useRecords } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { classStrings } from './strings';

export function SchoolClassCard({
  schoolClass,
  weekOf,
}: {
  schoolClass: SchoolClass;
  weekOf?: Day;
}) {
  const t = useStrings(classStrings);
  const { id, name, grade, subject } = schoolClass;
  const { students, homework, assessments } = useRecords((records) =>
    classFigures(records, id, weekOf),
  );
  return (
    <Card onPress={() => router.push(`/class/${id}`)}>
      <Row>
        <Column gap={0} grow>
          <Row wrap>
            <Words type="section">{name}</Words>
            <Badge text={gradeName(grade, useLanguage())} />
          </Row>
          <Words type="small" ink="muted">
            {subject}
          </Words>
        </Column>
        <Glyph name="chevron-right" />
      </Row>
      <InsetFigures
        figures={[
          { label: t('students'), value: students },
          { label: t(weekOf ? 'homeworkThisWeek' : 'homework'), value: homework },
          { label: t('assessments'), value: assessments },
        ]}
      />
    </Card>
  );
}
