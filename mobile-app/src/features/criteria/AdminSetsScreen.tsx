import type { DefaultCriteriaSet } from '@divit/domain/content/defaultCriteria';
import { localize } from '@divit/domain/i18n/language';
import { byKindAndName } from '@divit/domain/scoring/criteria';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { EmptyCard, WhenRead } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { adminStrings } from '../admin/strings';
import { useConfirmRemoval, useContentAdmin } from '../admin/useContentAdmin';
import { SetCard } from './SetCard';
import { criteriaStrings } from './strings';

const openEditor = (params: { id?: string }) =>
  router.push({ pathname: '/admin/criteria-sets/edit', params });

export function AdminSetsScreen() {
  const t = useStrings(criteriaStrings);
  const admin = useStrings(adminStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { read, remove } = useContentAdmin('criteria-sets');
  const confirmRemoval = useConfirmRemoval();
  const [inMenu, setInMenu] = useState<DefaultCriteriaSet | null>(null);
  const removal = useAction(async ({ id, name }: DefaultCriteriaSet) => {
    if (await confirmRemoval(name)) await remove(id);
  });

  return (
    <Screen
      title={admin('criteria')}
      subtitle={admin('criteriaHint')}
      scroll={false}
      footer={<Button icon="plus" label={t('newSet')} onPress={() => openEditor({})} />}
    >
      <WhenRead read={read}>
        {(sets) => (
          <LongList
            items={localize(sets, language).sort(byKindAndName)}
            keyOf={({ id }) => id}
            empty={<EmptyCard icon="sliders" title={t('noDefaults')} />}
            row={(set) => (
              <SetCard
                set={set}
                onOpen={() => openEditor({ id: set.id })}
                onMenu={() => setInMenu(set)}
              />
            )}
          />
        )}
      </WhenRead>
      {inMenu && (
        <ActionDialog
          title={inMenu.name}
          onClose={() => setInMenu(null)}
          actions={[
            {
              label: common('edit'),
              icon: 'sliders',
              onPress: () => openEditor({ id: inMenu.id }),
            },
            {
              label: common('delete'),
              icon: 'trash-2',
              danger: true,
              onPress: () => removal.run(inMenu),
            },
          ]}
        />
      )}
    </Screen>
  );
}
