import { showDay } from '@divit/domain/dates/dayNames';
import { markName } from '@divit/domain/homework/markNames';
import { TALLY_ORDER } from '@divit/domain/homework/tally';
import type { PupilStanding } from '@divit/domain/pupils/standing';
import { standingStrings } from '@divit/domain/pupils/standingStrings';
import { FULL_SCORE } from '@divit/domain/records/kinds/criteriaSets';
import { scoreMarkName } from '@divit/domain/scoring/results';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { InsetFigures } from '../../components/Figures';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';

const MISSED_SHOWN = 8;

function TitledCard({ title, children }: { title: string; children: ReactNode[] }) {
  const t = useStrings(standingStrings);
  return (
    <Card>
      <Words type="cardTitle" role="heading" aria-level={2}>
        {title}
      </Words>
      {children.length > 0 ? children : <Words ink="muted">{t('nothing')}</Words>}
    </Card>
  );
}

export function HomeworkStandingCard({ homework, missed }: PupilStanding) {
  const [t, language] = [useStrings(standingStrings), useLanguage()];
  const counts = { heading: t('missed'), shown: MISSED_SHOWN, all: missed.length };
  return (
    <TitledCard title={t('homework')}>
      <InsetFigures
        figures={TALLY_ORDER.map((status) => ({
          label: markName(status, language),
          value: homework[status],
        }))}
      />
      {missed.length > 0 && (
        <Column gap={2}>
          <Words type="label" ink="muted">
            {missed.length > MISSED_SHOWN ? t('latest', counts) : t('missed')}
          </Words>
          {missed.slice(-MISSED_SHOWN).map(({ id, title, weekStart }) => (
            <Row key={id} gap={2} spread wrap>
              <Words type="small">{title}</Words>
              <Words type="small" ink="muted">
                {showDay(weekStart)}
              </Words>
            </Row>
          ))}
        </Column>
      )}
    </TitledCard>
  );
}

export function ResultsCard({ results }: PupilStanding) {
  const [t, language] = [useStrings(standingStrings), useLanguage()];
  return (
    <TitledCard title={t('scores')}>
      {results.map(({ id, title, date, score }) => {
        const total = score?.total ?? null;
        const absence = score?.mark ? scoreMarkName(score.mark, language) : t('notScored');
        return (
          <Column key={id} gap={4}>
            <Row>
              <Column gap={0} grow>
                <Words type="strong">{title}</Words>
                <Words type="small" ink="muted">
                  {showDay(date)}
                </Words>
              </Column>
              {total === null ? (
                <Badge tone="neutral" text={absence} />
              ) : (
                <Words type="section">{total}</Words>
              )}
            </Row>
            {total !== null && <Meter label={title} share={total / FULL_SCORE} />}
          </Column>
        );
      })}
    </TitledCard>
  );
}

export function InterviewsHeldCard({ interviews }: PupilStanding) {
  return (
    <TitledCard title={useStrings(standingStrings)('interviews')}>
      {interviews.map(({ id, date, parentName, topic, actions }) => (
        <Column key={id} gap={0}>
          <Words type="strong">{topic}</Words>
          <Words type="small" ink="muted">
            {[showDay(date), parentName].filter(Boolean).join(' · ')}
          </Words>
          {!!actions && <Words type="small">{actions}</Words>}
        </Column>
      ))}
    </TitledCard>
  );
}
