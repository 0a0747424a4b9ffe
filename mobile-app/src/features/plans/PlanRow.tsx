import { showSpan } from '@divit/domain/dates/dayNames';
import type { PlanLine, PlanView } from '@divit/domain/plans/browsing';
import type { PlacedOutcome } from '@divit/domain/plans/placing';
import { taughtIn, type PlanWeek } from '@divit/domain/plans/schedule';
import { breakName, continuationNote } from '@divit/domain/plans/weekWords';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { SectionHead } from '../../components/SectionHead';
import { Words } from '../../components/Words';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import type { Tone } from '../../theme/palette';
import { OutcomeCard, WeekBadge } from './OutcomeCard';
import { planStrings } from './strings';
import { weekChoice } from './weekChoice';

type Context = {
  view: PlanView;
  thisWeek: PlanWeek | undefined;
  onMove: (outcome: PlacedOutcome) => void;
  onEdit?: (outcome: PlacedOutcome) => void;
};

function ThisWeekBadge() {
  return <Badge tone="success" icon="map-pin" text={useStrings(commonStrings)('thisWeek')} />;
}

/** Not a `Notice`, which a screen reader would announce each time its row is recycled. */
function Aside({ tone, icon, text }: { tone: Tone; icon: GlyphName; text: string }) {
  return (
    <Card tone={tone}>
      <Row>
        <Glyph name={icon} ink={tone} size={16} />
        <Words type="small" ink={tone} grow>
          {text}
        </Words>
      </Row>
    </Card>
  );
}

function WeekHead({ week, isCurrent }: { week: PlanWeek; isCurrent: boolean }) {
  const language = useLanguage();
  const { label, hint } = weekChoice(week, language);
  const note = continuationNote(week, language);
  return (
    <Column gap={8}>
      <SectionHead title={label} hint={hint}>
        {isCurrent && <ThisWeekBadge />}
      </SectionHead>
      {!!note && <Aside tone="neutral" icon="corner-down-right" text={note} />}
    </Column>
  );
}

function PlacedCard({
  outcome,
  view,
  thisWeek,
  onMove,
  onEdit,
}: Context & { outcome: PlacedOutcome }) {
  const t = useStrings(planStrings);
  const { first, last, usualWeek } = outcome;
  const byUnit = view === 'units';
  const [showsWeeks, moved] = [byUnit || last > first, first !== usualWeek];
  return (
    <OutcomeCard
      outcome={outcome}
      underUnit={byUnit}
      onMove={() => onMove(outcome)}
      onEdit={onEdit && (() => onEdit(outcome))}
      badges={
        (showsWeeks || moved) && (
          <>
            {showsWeeks && <WeekBadge first={first} last={last} />}
            {byUnit && thisWeek && taughtIn(thisWeek).includes(outcome) && <ThisWeekBadge />}
            {moved && <Badge icon="move" text={t('movedFrom', { week: usualWeek })} />}
          </>
        )
      }
    />
  );
}

export function PlanRow({ line, ...context }: Context & { line: PlanLine }) {
  const t = useStrings(planStrings);
  const language = useLanguage();
  switch (line.type) {
    case 'week':
      return <WeekHead week={line.week} isCurrent={line.week === context.thisWeek} />;
    case 'break': {
      const text = `${breakName(line.rest, language)}\n${showSpan(line.rest, language)}`;
      return <Aside tone="warning" icon="sun" text={text} />;
    }
    case 'unit': {
      const { unit, count, hours } = line;
      const notes = [t('outcomeCount', { count }), hours && t('unitHours', { count: hours })];
      return <SectionHead title={unit || t('noUnit')} hint={notes.filter(Boolean).join(' · ')} />;
    }
    case 'outcome':
      return <PlacedCard outcome={line.outcome} {...context} />;
  }
}
