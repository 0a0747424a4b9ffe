import { FULL_SCORE } from '@divit/domain/records/kinds/criteriaSets';
import { typedSum } from '@divit/domain/scoring/criteria';
import { useEffect } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Badge } from '../../components/Badge';
import { FieldFault } from '../../components/fields/Field';
import { Column, Row } from '../../components/Layout';
import { TONE_GLYPHS } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { criteriaStrings } from './strings';
import type { TypedCriteria } from './types';

function verdictOn(sum: number) {
  if (sum === FULL_SCORE) return { says: 'sumRight', tone: 'success' } as const;
  return sum < FULL_SCORE
    ? ({ says: 'sumShort', tone: 'warning' } as const)
    : ({ says: 'sumOver', tone: 'danger' } as const);
}

/** What the `criteria` of the form around it add up to, and why they were refused. */
export function RunningSum() {
  const t = useStrings(criteriaStrings);
  const { control, trigger } = useFormContext<TypedCriteria>();
  const { errors, isSubmitted } = useFormState({ control });
  const sum = typedSum(useWatch({ control, name: 'criteria' }));
  const { says, tone } = verdictOn(sum);
  const fault = (errors.criteria?.root ?? errors.criteria)?.message;

  // The form checks only the field that changed, and the sum belongs to none of them.
  useEffect(() => {
    if (isSubmitted) void trigger('criteria');
  }, [isSubmitted, sum, trigger]);

  return (
    <Column gap={4}>
      <Row spread wrap accessible role="status" aria-live="polite">
        <Words type="cardTitle">{t('sum', { sum })}</Words>
        <Badge
          tone={tone}
          icon={TONE_GLYPHS[tone]}
          text={t(says, { count: Math.abs(FULL_SCORE - sum) })}
        />
      </Row>
      {!!fault && <FieldFault text={fault} />}
    </Column>
  );
}
