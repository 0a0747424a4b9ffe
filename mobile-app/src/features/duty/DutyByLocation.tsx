import { weekdayName } from '@divit/domain/dates/dayNames';
import { dutyDays } from '@divit/domain/duty/dutyWeek';
import {
  withLocation,
  withLocationAt,
  withLocationRenamed,
  withoutLocation,
} from '@divit/domain/duty/posts';
import { locationField, locationsOf } from '@divit/domain/records/kinds/dutyLists';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { Badge } from '../../components/Badge';
import { Button, GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextPrompt } from '../../components/forms/TextPrompt';
import { Column, Row } from '../../components/Layout';
import { LongList } from '../../components/LongList';
import { GlyphTile } from '../../components/MenuCard';
import { EmptyCard } from '../../components/States';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useSharedContent } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { LocationPicker } from './pickers';
import { PostLine, PostRow, type PostsProps } from './PostRow';
import { dutyStrings } from './strings';
import { useAmendDutyList } from './useDutyLists';

type CardProps = PostsProps & { location: string; onMenu: () => void };

function LocationCard({ location, onMenu, ...posts }: CardProps) {
  const t = useStrings(dutyStrings);
  const language = useLanguage();
  const days = dutyDays(useSharedContent().calendar, posts.list);
  return (
    <Card>
      <Row gap={12}>
        <GlyphTile icon="map-pin" />
        <Words type="cardTitle" role="heading" aria-level={2} grow>
          {location}
        </Words>
        <GlyphButton
          icon="more-vertical"
          label={t('locationMenu', { location })}
          onPress={onMenu}
        />
      </Row>
      <Column gap={4}>
        {days.map(({ weekday, holiday }) => {
          const label = weekdayName(weekday, language);
          return holiday ? (
            <PostLine key={weekday} label={label}>
              <Badge tone="success" icon="sun" text={t('holiday')} />
            </PostLine>
          ) : (
            <PostRow {...posts} key={weekday} label={label} post={{ weekday, location }} />
          );
        })}
      </Column>
    </Card>
  );
}

export function DutyByLocation(posts: PostsProps) {
  const t = useStrings(dutyStrings);
  const { confirm } = useOverlays();
  const amend = useAmendDutyList(posts.list.id);
  const [dialog, setDialog] = useState<'add' | 'menu' | 'rename'>();
  const [chosen, setChosen] = useState('');
  const locations = locationsOf(posts.list);
  const at = locations.indexOf(chosen);

  const close = () => setDialog(undefined);
  const add = { label: t('addLocation'), onPress: () => setDialog('add') };
  const move = useAction((to: number) => amend((list) => withLocationAt(list, chosen, to)));
  const remove = useAction(async () => {
    const question = { title: t('removeTitle', { location: chosen }), message: t('removeMessage') };
    if (await confirm({ ...question, action: t('removeLocation'), danger: true })) {
      await amend((list) => withoutLocation(list, chosen));
    }
  });

  function openMenu(location: string) {
    setChosen(location);
    setDialog('menu');
  }

  return (
    <>
      <LongList
        items={locations}
        keyOf={String}
        header={locations.length > 0 && <Button look="secondary" icon="plus" {...add} />}
        row={(name) => <LocationCard {...posts} location={name} onMenu={() => openMenu(name)} />}
        empty={
          <EmptyCard
            icon="map-pin"
            title={t('noLocations')}
            message={t('noLocationsMessage')}
            action={add}
          />
        }
      />
      {dialog === 'add' && (
        <LocationPicker
          taken={locations}
          onPick={(name) => amend((list) => withLocation(list, name))}
          onClose={close}
        />
      )}
      {dialog === 'menu' && (
        <ActionDialog
          title={chosen}
          onClose={close}
          actions={[
            { label: t('rename'), icon: 'edit-2', onPress: () => setDialog('rename') },
            at > 0 && { label: t('moveUp'), icon: 'arrow-up', onPress: () => move.run(at - 1) },
            at < locations.length - 1 && {
              label: t('moveDown'),
              icon: 'arrow-down',
              onPress: () => move.run(at + 1),
            },
            { label: t('removeLocation'), icon: 'trash-2', danger: true, onPress: remove.run },
          ]}
        />
      )}
      {dialog === 'rename' && (
        <TextPrompt
          title={t('rename')}
          label={t('location')}
          rule={locationField}
          initial={chosen}
          onSave={(name) => amend((list) => withLocationRenamed(list, chosen, name))}
          onClose={close}
        />
      )}
    </>
  );
}
