import { proseField } from '@divit/domain/validation/fields';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { GlyphButton } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { problemOf } from '../../lib/i18n/problemOf';
import { useLanguage } from '../../lib/i18n/useStrings';

const draftSchema = z.string();
// Past one line of a small phone, the box grows and shows its counter.
const ONE_LINE = /^.{0,22}$/;

type Props = {
  /** Names the draft. Give the composer a new `key` with a new name. */
  draftName: string;
  label: string;
  sendLabel: string;
  limit: number;
  onSend: (id: string, text: string) => Promise<unknown>;
};

/** The box under a topic or a thread. Its text stays until `onSend` has succeeded. */
export function Composer({ draftName, label, sendLabel, limit, onSend }: Props) {
  const language = useLanguage();
  const { draft, keep, current } = useDraft(draftName, draftSchema);
  const [failure, setFailure] = useState<unknown>(null);
  const text = draft?.words ?? '';

  function write(words: string) {
    setFailure(null);
    keep(words || null);
  }

  const { run, busy } = useAction(async () => {
    const sent = current();
    if (!sent) return;
    try {
      await onSend(sent.id, parseOrRefuse(proseField(limit).min(1), sent.words));
      // On a slow line she may have gone on typing.
      const typed = current()?.words ?? '';
      write(typed.startsWith(sent.words) ? typed.slice(sent.words.length).trimStart() : typed);
    } catch (error) {
      setFailure(error);
    }
  });

  return (
    <>
      {!!failure && <Notice tone="danger" text={problemOf(failure, language).message} />}
      <Row top>
        <TextField
          bare
          grow
          label={label}
          placeholder={label}
          {...(ONE_LINE.test(text) ? { lines: 1, numberOfLines: 1 } : { lines: 3, limit })}
          value={text}
          onChange={write}
          style={styles.box}
        />
        <GlyphButton
          look="primary"
          icon="send"
          label={sendLabel}
          disabled={busy || text.trim() === ''}
          onPress={run}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ box: { maxHeight: 132 }, send: { width: 48, height: 46 } });
