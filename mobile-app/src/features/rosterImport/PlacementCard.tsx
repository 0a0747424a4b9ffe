import { outcomeCounts } from '@divit/domain/rosters/compareRoster';
import { namesOtherClass, type Placement } from '@divit/domain/rosters/importPlan';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/fields/CheckRow';
import { InsetFigures } from '../../components/Figures';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { importStrings } from './strings';
import type { ImportPlan } from './useImportPlan';

type Props = {
  placement: Placement;
  plan: ImportPlan;
  unfolded: boolean;
  onFold: () => void;
  onDescribe: () => void;
};

export function PlacementCard({ placement, plan, unfolded, onFold, onDescribe }: Props) {
  const t = useStrings(importStrings);
  const { list, target, matches } = placement;
  const { into } = plan;
  const isAlone = plan.placements.length === 1;
  const ticked = plan.ticked.includes(placement);

  const name = (into && !isAlone ? list.name : target.name) || t('unnamed');
  const hint = [
    !into && ticked && t(target.id ? 'yourClass' : 'newClass'),
    !into && (ticked || target.id) && target.subject,
    t('students', { count: matches.length }),
    list.problems.length > 0 && t('problems', { count: list.problems.length }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <Row gap={0}>
        <Column gap={0} grow>
          {isAlone ? (
            <>
              <Words type="cardTitle">{name}</Words>
              <Words type="small" ink="muted">
                {hint}
              </Words>
            </>
          ) : (
            <CheckRow
              radio={!!into}
              label={name}
              hint={hint}
              value={ticked}
              disabled={matches.length === 0}
              onChange={(on) => plan.tick(placement, on)}
            />
          )}
        </Column>
        {ticked && !target.id && (
          <GlyphButton icon="edit-2" label={t('describe', { name })} onPress={onDescribe} />
        )}
        {!isAlone && (
          <GlyphButton
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={t(unfolded ? 'hideStudents' : 'showStudents', { name })}
            onPress={onFold}
          />
        )}
      </Row>
      {ticked && !!target.id && (
        <InsetFigures
          figures={outcomeCounts(matches).map(({ outcome, count }) => ({
            label: t(outcome),
            value: count,
          }))}
        />
      )}
      {ticked && into && namesOtherClass(list, into) && (
        <Notice
          tone="warning"
          text={t('otherName', { listed: list.name ?? '', name: into.name })}
        />
      )}
    </Card>
  );
}
