import type { Bilingual } from '@divit/domain/i18n/language';
import { MOST_CRITERIA } from '@divit/domain/records/kinds/criteriaSets';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHead } from '../../components/SectionHead';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useServices } from '../../providers/session';
import { CriterionRow } from './CriterionRow';
import { DragList } from './DragList';
import { criteriaStrings } from './strings';
import type { TypedCriteria } from './types';

type Props = {
  blankLabel: string | Bilingual;
  /** The field or fields of one criterion's label. */
  labelField: (name: `criteria.${number}.label`, label: string) => ReactNode;
};

/** Edits the `criteria` of the form around it, for a teacher's set or a default one. */
export function CriteriaEditor({ blankLabel, labelField }: Props) {
  const t = useStrings(criteriaStrings);
  const { newId } = useServices();
  const { toast } = useOverlays();
  const { control, getValues } = useFormContext<TypedCriteria>();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'criteria' });
  const stacked = useIsCramped() || typeof blankLabel !== 'string';

  function moveAndTell(from: number, to: number) {
    move(from, to);
    AccessibilityInfo.announceForAccessibility(t('moved', { number: to + 1 }));
  }

  function removeWithUndo(index: number) {
    const criterion = getValues(`criteria.${index}`);
    remove(index);
    toast({ text: t('removed'), onUndo: () => insert(index, criterion, { shouldFocus: false }) });
  }

  const row = (index: number) => (
    <CriterionRow
      index={index}
      stacked={stacked}
      actions={[
        index > 0 && {
          label: t('moveUp'),
          icon: 'arrow-up',
          onPress: () => moveAndTell(index, index - 1),
        },
        index < fields.length - 1 && {
          label: t('moveDown'),
          icon: 'arrow-down',
          onPress: () => moveAndTell(index, index + 1),
        },
        { label: t('remove'), icon: 'trash-2', danger: true, onPress: () => removeWithUndo(index) },
      ]}
    >
      {labelField(`criteria.${index}.label`, t('criterion', { number: index + 1 }))}
    </CriterionRow>
  );

  return (
    <>
      <SectionHead title={t('criteria')} hint={t('criteriaHint')} />
      <DragList keys={fields.map(({ id }) => id)} onMove={moveAndTell} row={row} />
      <Button
        look="secondary"
        icon="plus"
        label={t('addCriterion')}
        disabled={fields.length >= MOST_CRITERIA}
        onPress={() => append({ id: newId(), label: blankLabel, maxScore: '' })}
      />
    </>
  );
}
