import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { classesToCopy, listOfClass } from '@divit/domain/rosters/copyRoster';
import { readPastedRoster } from '@divit/domain/rosters/readRoster';
import type { ListedClass } from '@divit/domain/rosters/rosterPreview';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { TextField } from '../../components/fields/TextField';
import { LongList } from '../../components/LongList';
import { MenuCard } from '../../components/MenuCard';
import { Notice } from '../../components/Notice';
import { Screen, Scroller } from '../../components/Screen';
import { useRecords } from '../../hooks/useRecords';
import { problemOf } from '../../lib/i18n/problemOf';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { useDesk } from '../../providers/session';
import { FileState } from './FileState';
import { importStrings } from './strings';
import { useRosterFile } from './useRosterFile';

const WAYS = ['paste', 'file', 'otherClass'] as const;
export type ListSource = { way: (typeof WAYS)[number]; text: string };

type Props = {
  into?: SchoolClass;
  source: ListSource;
  onChange: (source: ListSource) => void;
  onRead: (lists: ListedClass[]) => void;
};

export function SourceStep({ into, source: { way, text }, onChange, onRead }: Props) {
  const t = useStrings(importStrings);
  const language = useLanguage();
  const { ledger } = useDesk();
  const others = useRecords((records) => classesToCopy(records, into?.id));
  const file = useRosterFile(onRead);
  const [refused, setRefused] = useState({ text: '', reason: '' });

  function readText() {
    try {
      onRead(readPastedRoster(text, language).classes);
    } catch (error) {
      setRefused({ text, reason: problemOf(error, language).message });
    }
  }

  const buttons = {
    paste: <Button icon="eye" label={t('preview')} onPress={readText} />,
    file: <Button icon="folder" label={t('chooseFile')} busy={file.busy} onPress={file.choose} />,
    otherClass: undefined,
  };
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={into ? `${into.name} · ${into.subject}` : t('subtitle')}
      offlineText={t('offline')}
      footer={buttons[way]}
    >
      <Pills
        label={t('source')}
        choices={WAYS.filter((value) => value !== 'otherClass' || others.length > 0).map(
          (value) => ({ value, label: t(value) }),
        )}
        value={way}
        onChange={(chosen) => onChange({ way: chosen, text })}
      />
      {way === 'otherClass' ? (
        <LongList
          items={others}
          keyOf={({ id }) => id}
          header={<Notice text={t('copyHint')} />}
          row={({ id, name, subject, academicYear, students }) => (
            <MenuCard
              icon="copy"
              title={`${name} · ${subject}`}
              hint={t('classHint', { year: academicYear, count: students })}
              onPress={() => onRead([listOfClass(ledger.records, id)])}
            />
          )}
        />
      ) : (
        <Scroller>
          {way === 'file' ? (
            <FileState {...file} />
          ) : (
            <TextField
              label={t('pasted')}
              hint={t('pasteHint')}
              error={refused.text === text ? refused.reason : undefined}
              placeholder={'12;Ali Kurgu\n31;Işıl Şablon'}
              lines={7}
              autoCorrect={false}
              style={styles.pasted}
              value={text}
              onChange={(typed) => onChange({ way, text: typed })}
            />
          )}
          <Notice icon="shield" text={t('noIds')} />
        </Scroller>
      )}
    </Screen>
  );
}

// A long list scrolls inside the box, so that the message below it stays in view.
const styles = StyleSheet.create({ pasted: { maxHeight: 260 } });
