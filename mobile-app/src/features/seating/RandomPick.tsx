import type { Pupil } from '@divit/domain/records/kinds/students';
import { awaitingTurn, pickNext } from '@divit/domain/seating/chance';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MenuAction } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SummaryBand } from '../../components/Figures';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Words } from '../../components/Words';
import { useQuickSave } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useStrings } from '../../lib/i18n/useStrings';
import { SignButtons } from '../participation/SignButtons';
import { seatingStrings } from './strings';

const LONGEST_LARGE_NAME = 20;

type Props = {
  classId: string;
  roster: readonly Pupil[];
  /** Places the button. */
  children: (pick: MenuAction) => ReactNode;
};

/** Draws a student who has not had a turn, and shows the name large. */
export function RandomPick({ classId, roster, children }: Props) {
  const t = useStrings(seatingStrings);
  const today = useToday();
  const save = useQuickSave();
  const [open, setOpen] = useState(false);
  const round = useRecords((records) => records.get('seating-plans', classId)?.picked ?? []);
  const pupil = roster.find(({ id }) => id === round.at(-1));
  const all = roster.length;
  const had = all - awaitingTurn(roster, round).length;

  function pickAfter(earlier: readonly string[]) {
    const picked = pickNext(roster, earlier, Math.random);
    void save({ kind: 'seating-plans', op: 'put', data: { classId, picked } });
    setOpen(true);
  }

  return (
    <>
      {children({ icon: 'target', label: t('pick'), onPress: () => pickAfter(round) })}
      {open && pupil && (
        <Dialog
          title={t('pick')}
          onClose={() => setOpen(false)}
          footer={
            <>
              <Button icon="target" label={t('pickAnother')} onPress={() => pickAfter(round)} />
              <Button look="quiet" label={t('newRound')} onPress={() => pickAfter([])} />
            </>
          }
        >
          <SummaryBand>
            <Column gap={0} accessible role="status" aria-live="polite" style={styles.drawn}>
              <Words type="section" ink="gold" center>
                {pupil.number}
              </Words>
              <Words
                type={pupil.fullName.length > LONGEST_LARGE_NAME ? 'title' : 'display'}
                ink="onNavy"
                center
                maxFontSizeMultiplier={1}
              >
                {pupil.fullName}
              </Words>
            </Column>
            <Meter ink="gold" label={t('turns', { had, all })} share={had / all} />
          </SummaryBand>
          <Row>
            <Words type="small" ink="muted" grow>
              {had === all ? t('roundOver') : t('turns', { had, all })}
            </Words>
            <SignButtons pupil={pupil} today={today} />
          </Row>
        </Dialog>
      )}
    </>
  );
}

// Room for a name of two lines, so that the button stays under her thumb from pick to pick.
const styles = StyleSheet.create({ drawn: { minHeight: 124, justifyContent: 'center' } });
