import { inListOrder, itemsAfterMove, positionAfter } from '@divit/domain/content/inspectionItems';
import type { ContentItem } from '@divit/domain/content/sharedContent';
import { targetNames } from '@divit/domain/inspection/targets';
import { localize } from '@divit/domain/i18n/language';
import { useState } from 'react';
import { Button, GlyphButton } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { LongList } from '../../../components/LongList';
import { SplitCard } from '../../../components/SplitCard';
import { Awaiting, EmptyCard } from '../../../components/States';
import { Words } from '../../../components/Words';
import { useAction } from '../../../hooks/useAction';
import { useLanguage, useStrings } from '../../../lib/i18n/useStrings';
import { useServices } from '../../../providers/session';
import { SharedContentScreen } from '../../admin/SharedContentScreen';
import { adminStrings } from '../../admin/strings';
import { useContentAdmin } from '../../admin/useContentAdmin';
import { inspectionStrings } from '../strings';
import { ChecklistItemDialog } from './ChecklistItemDialog';
import { checklistAdminStrings } from './strings';

type Item = ContentItem<'inspection-items'>;

export function ChecklistAdminScreen() {
  const [t, nameOf] = [useStrings(checklistAdminStrings), useStrings(targetNames)];
  const outside = useStrings(inspectionStrings)('outside');
  const language = useLanguage();
  const { newId } = useServices();
  const { read, amend } = useContentAdmin('inspection-items');
  const [opened, setOpened] = useState<{ item: Item; isNew: boolean }>();
  const items = inListOrder(read.data ?? []);

  const move = useAction(async (from: number, to: number) => {
    for (const moved of itemsAfterMove(items, from, to)) await amend(moved);
  });

  function add() {
    const [label, position] = [{ tr: '', en: '' }, positionAfter(items)];
    setOpened({ isNew: true, item: { id: newId(), label, targetScreen: '', position } });
  }

  function row(item: Item, at: number) {
    const named = { item: localize(item.label, language) };
    const arrows = (
      <>
        <GlyphButton
          icon="arrow-up"
          label={t('moveUp', named)}
          disabled={move.busy || at === 0}
          onPress={() => move.run(at, at - 1)}
        />
        <GlyphButton
          icon="arrow-down"
          label={t('moveDown', named)}
          disabled={move.busy || at === items.length - 1}
          onPress={() => move.run(at, at + 1)}
        />
      </>
    );
    return (
      <SplitCard
        accessibilityHint={t('edit')}
        onPress={() => setOpened({ item, isNew: false })}
        beside={arrows}
      >
        <Column gap={2} grow>
          <Words type="strong">{`${at + 1}. ${named.item}`}</Words>
          <Words type="small" ink="muted">
            {item.targetScreen ? t('linksTo', { target: nameOf(item.targetScreen) }) : outside}
          </Words>
        </Column>
      </SplitCard>
    );
  }

  return (
    <SharedContentScreen
      scroll={false}
      title={useStrings(adminStrings)('inspection')}
      subtitle={t('subtitle')}
      footer={items.length > 0 && <Button icon="plus" label={t('add')} onPress={add} />}
    >
      {read.data ? (
        <LongList
          items={items}
          keyOf={({ id }) => id}
          row={row}
          empty={
            <EmptyCard
              icon="check-square"
              title={t('empty')}
              action={{ label: t('add'), onPress: add }}
            />
          }
        />
      ) : (
        <Awaiting read={read} />
      )}
      {opened && <ChecklistItemDialog {...opened} onClose={() => setOpened(undefined)} />}
    </SharedContentScreen>
  );
}
