import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import type { Placement } from '@divit/domain/rosters/importPlan';
import type { ListedClass } from '@divit/domain/rosters/rosterPreview';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { ClassDialog } from '../classes/ClassDialog';
import { PlacementCard } from './PlacementCard';
import { PlanChoices } from './PlanChoices';
import { PreviewDetail } from './PreviewDetail';
import { previewLines } from './previewLines';
import { importStrings } from './strings';
import { useImportPlan } from './useImportPlan';

type Props = {
  lists: readonly ListedClass[];
  into?: SchoolClass;
  onImported: (classIds: string[]) => void;
};

export function PreviewStep({ lists, into, onImported }: Props) {
  const t = useStrings(importStrings);
  const { toast } = useOverlays();
  const plan = useImportPlan(lists, into);
  const [unfoldedKey, setUnfoldedKey] = useState<string>();
  const [describing, setDescribing] = useState<Placement>();

  const importing = useAction(async () => {
    if (plan.incomplete) return setDescribing(plan.incomplete);
    onImported(await plan.carryOut());
    toast({ text: t('imported') });
  });

  const [first, second] = plan.ticked;
  const amount = second
    ? t('importClasses', { count: plan.ticked.length })
    : first && t('importStudents', { count: first.matches.length });

  return (
    <Screen
      scroll={false}
      title={t('preview')}
      subtitle={t('previewSubtitle')}
      footer={
        <Button
          icon="check"
          label={amount ?? t('import')}
          disabled={!first}
          busy={importing.busy}
          onPress={importing.run}
        />
      }
    >
      <LongList
        items={previewLines(plan, unfoldedKey)}
        keyOf={({ key }) => key}
        getItemType={({ type }) => type}
        header={<PlanChoices plan={plan} listCount={lists.length} />}
        row={(line) =>
          line.type === 'class' ? (
            <PlacementCard
              placement={line.placement}
              plan={plan}
              unfolded={line.key === unfoldedKey}
              onFold={() => setUnfoldedKey(line.key === unfoldedKey ? undefined : line.key)}
              onDescribe={() => setDescribing(line.placement)}
            />
          ) : (
            <PreviewDetail line={line} plan={plan} />
          )
        }
      />
      {describing && (
        <ClassDialog
          title={t('newClass')}
          initial={describing.target}
          onSave={(draft) => plan.describe(describing, draft)}
          onClose={() => setDescribing(undefined)}
        />
      )}
    </Screen>
  );
}
