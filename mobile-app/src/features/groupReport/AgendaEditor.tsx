import type { AgendaItem } from '@divit/domain/meetings/agenda';
import { MAX_AGENDA_ITEMS } from '@divit/domain/records/kinds/meetingDrafts';
import { useState } from 'react';
import { Button, GlyphButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionHead } from '../../components/SectionHead';
import { EmptyCard } from '../../components/States';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { AgendaItemDialog } from './AgendaItemDialog';
import { AgendaRow } from './AgendaRow';
import { CopyAgendaButton } from './CopyAgendaButton';
import { groupReportStrings } from './strings';
import type { MeetingEditor } from './useMeeting';

export function AgendaEditor({ editor }: { editor: MeetingEditor }) {
  const t = useStrings(groupReportStrings);
  const common = useStrings(commonStrings);
  const [ordering, setOrdering] = useState(false);
  const [open, setOpen] = useState<{ item?: AgendaItem }>();
  const { agenda, draft, textFrom } = editor.meeting;
  const add = { label: t('addItem'), onPress: () => setOpen({}) };

  function controlsOf(item: AgendaItem, index: number) {
    const { title } = item;
    return ordering ? (
      <>
        <GlyphButton
          icon="arrow-up"
          label={t('moveUp', { title })}
          disabled={index === 0}
          onPress={() => editor.moveTo(item, index - 1)}
        />
        <GlyphButton
          icon="arrow-down"
          label={t('moveDown', { title })}
          disabled={index === agenda.length - 1}
          onPress={() => editor.moveTo(item, index + 1)}
        />
      </>
    ) : (
      <GlyphButton
        icon="minus-circle"
        label={common('removeNamed', { name: title })}
        disabled={agenda.length === 1}
        onPress={() => editor.drop(item, index)}
      />
    );
  }

  return (
    <Column gap={8}>
      <SectionHead title={t('agenda')}>
        {(ordering || agenda.length > 1) && (
          <Button
            look="quiet"
            icon={ordering ? 'check' : 'list'}
            label={ordering ? common('done') : t('reorder')}
            onPress={() => setOrdering(!ordering)}
          />
        )}
      </SectionHead>
      {textFrom && <Notice text={t('textFrom', { year: textFrom })} />}
      <CopyAgendaButton editor={editor} />
      {agenda.map((item, index) => (
        <AgendaRow
          key={item.entry.id}
          number={index + 1}
          title={item.title}
          text={ordering ? undefined : item.text}
          badge={item.entry.wording ? t('ownWording') : undefined}
          beside={controlsOf(item, index)}
          onEdit={() => setOpen({ item })}
        />
      ))}
      {agenda.length === 0 ? (
        <EmptyCard icon="clipboard" title={t('noAgenda')} action={add} />
      ) : (
        <Button
          look="secondary"
          icon="plus"
          disabled={agenda.length >= MAX_AGENDA_ITEMS}
          {...add}
        />
      )}
      {draft.agenda && (
        <Button
          look="quiet"
          icon="rotate-ccw"
          label={t('restore')}
          onPress={editor.restoreSample}
        />
      )}
      {open && (
        <AgendaItemDialog editor={editor} item={open.item} onClose={() => setOpen(undefined)} />
      )}
    </Column>
  );
}
