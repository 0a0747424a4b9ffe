import { Badge } from '../../components/Badge';
import { GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { BoundText } from '../../components/forms/Bound';
import { Row } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
import { assessmentStrings } from './strings';
import type { DraftFormProps } from './types';

type Props = DraftFormProps & { index: number; pointsFixed: boolean; onPickOutcome: () => void };

export function KeyEntryFields({
  form: { control, getValues },
  index,
  pointsFixed,
  onPickOutcome,
}: Props) {
  const t = useStrings(assessmentStrings);
  const number = index + 1;
  const points = `criteria.${index}.maxScore` as const;
  return (
    <Card>
      <Row top>
        <BoundText
          grow
          control={control}
          name={`criteria.${index}.label`}
          label={t('questionLabel', { number })}
        />
        {pointsFixed ? (
          <Badge text={t('worth', { count: Number(getValues(points)) })} />
        ) : (
          <BoundText
            grow
            control={control}
            name={points}
            label={t('points')}
            aria-label={t('pointsOf', { number })}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </Row>
      <Row top>
        <BoundText
          bare
          grow
          lines={1}
          control={control}
          name={`criteria.${index}.outcome`}
          label={t('outcomeOf', { number })}
          placeholder={t('outcomePlaceholder')}
        />
        <GlyphButton
          look="secondary"
          icon="list"
          label={t('pickOutcome', { number })}
          onPress={onPickOutcome}
        />
      </Row>
    </Card>
  );
}
