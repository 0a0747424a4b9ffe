import { showMonth } from '@divit/domain/calendar/months';
import { monthsOfDutyWeek } from '@divit/domain/duty/dutyWeek';
import type { DutyList } from '@divit/domain/records/kinds/dutyLists';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActionDialog, ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { SectionTabs } from '../../components/Choices';
import { GoneScreen } from '../../components/GoneScreen';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { openPaper } from '../papers/openPaper';
import { DutyByDay } from './DutyByDay';
import { DutyByLocation } from './DutyByLocation';
import { DutyListDialog } from './DutyListDialog';
import { DutyNamePicker, type NameSlot } from './pickers';
import { dutyStrings } from './strings';
import { useNextDutyWeek } from './useDutyLists';
import { dutyWeekName } from './wording';

// On a shorter screen the posts need the room, and the toast says the same afterwards.
const ROOM_FOR_THE_HINT = 600;

function DutyWeek({ list }: { list: DutyList }) {
  const [t, common] = [useStrings(dutyStrings), useStrings(commonStrings)];
  const language = useLanguage();
  const { save } = useDesk();
  const { confirm } = useOverlays();
  const { height, fontScale } = useWindowDimensions();
  const nextWeek = useNextDutyWeek(list);
  const [view, setView] = useState<'byDay' | 'byLocation'>('byDay');
  const [dialog, setDialog] = useState<'details' | 'print'>();
  const [slot, setSlot] = useState<NameSlot>();

  const { id: dutyListId } = list;
  const week = dutyWeekName(list, language);
  const Posts = view === 'byDay' ? DutyByDay : DutyByLocation;
  const close = () => setDialog(undefined);

  const remove = useAction(async () => {
    const question = { title: t('deleteTitle'), message: t('deleteMessage', { week }) };
    if (!(await confirm({ ...question, action: common('delete'), danger: true }))) return;
    await save({ kind: 'duty-lists', op: 'delete', data: { id: dutyListId } });
    goBack();
  });
  const changes: MenuAction[] = [
    { label: t('details'), icon: 'edit-2', onPress: () => setDialog('details') },
    { label: common('delete'), icon: 'trash-2', danger: true, onPress: remove.run },
  ];
  const printouts = [undefined, ...monthsOfDutyWeek(list)].map((month): MenuAction => ({
    label: month ? t('printMonth', { month: showMonth(month, language) }) : t('printWeek'),
    icon: month ? 'calendar' : 'file-text',
    onPress: () => openPaper('dutyList', { dutyListId, month }),
  }));

  const footer = (
    <>
      <Row wrap>
        <Button
          grow
          look="secondary"
          icon="rotate-cw"
          label={t('nextWeek')}
          onPress={nextWeek.run}
        />
        <Button grow icon="printer" label={common('print')} onPress={() => setDialog('print')} />
      </Row>
      {height / fontScale >= ROOM_FOR_THE_HINT && (
        <Words type="caption" ink="muted" center>
          {t('nextWeekHint')}
        </Words>
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('one')}
      subtitle={week}
      actions={<ActionMenu title={week} actions={changes} />}
      footer={footer}
    >
      <SectionTabs
        label={t('view')}
        choices={[
          { value: 'byDay' as const, label: t('byDay'), icon: 'calendar' },
          { value: 'byLocation' as const, label: t('byLocation'), icon: 'map-pin' },
        ]}
        value={view}
        onChange={setView}
      />
      <Posts list={list} onOpen={setSlot} />
      {slot && <DutyNamePicker list={list} slot={slot} onClose={() => setSlot(undefined)} />}
      {dialog === 'details' && <DutyListDialog existing={list} onClose={close} />}
      {dialog === 'print' && (
        <ActionDialog title={common('print')} actions={printouts} onClose={close} />
      )}
    </Screen>
  );
}

export function DutyWeekScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const list = useRecords((records) => records.get('duty-lists', id));
  return list ? <DutyWeek list={list} /> : <GoneScreen />;
}
