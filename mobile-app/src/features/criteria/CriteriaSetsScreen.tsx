import type { UsableSet } from '@divit/domain/scoring/criteria';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { Screen } from '../../components/Screen';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { newSetLink, openCriteriaSet } from './links';
import { SetActions } from './SetActions';
import { SetCard } from './SetCard';
import { criteriaStrings } from './strings';
import { useUsableSets } from './useUsableSets';

export function CriteriaSetsScreen() {
  const t = useStrings(criteriaStrings);
  const sets = useUsableSets();
  const [inMenu, setInMenu] = useState<UsableSet | null>(null);
  const firstDefault = sets.find(({ own }) => !own);

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      footer={<Button icon="plus" label={t('newSet')} onPress={() => router.push(newSetLink())} />}
    >
      <LongList
        items={sets}
        keyOf={({ id }) => id}
        header={
          sets[0]?.own ? (
            <SectionHead title={t('own')} />
          ) : (
            <EmptyCard icon="sliders" title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
        row={(set) => (
          <Column gap={8}>
            {set === firstDefault && <SectionHead title={t('defaults')} hint={t('defaultsHint')} />}
            <SetCard
              set={set}
              onOpen={() => openCriteriaSet(set.id)}
              onMenu={() => setInMenu(set)}
            />
          </Column>
        )}
      />
      <SetActions set={inMenu} onClose={() => setInMenu(null)} />
    </Screen>
  );
}
