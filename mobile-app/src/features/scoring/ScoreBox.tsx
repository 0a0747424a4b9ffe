import type { ScoreSpot } from '@divit/domain/scoring/entry';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useInputStyles } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { TYPE_SCALE } from '../../theme/typeScale';
import type { ScoreEntry } from './useScoreEntry';

type Props = { label: string; spot: ScoreSpot; entry: ScoreEntry; onNext: () => void };

/**
 * The screen's only input. It lies outside the list, so no recycled row can take its text or its
 * focus, and it stays focused without the system's keyboard, so that a hardware one types into it.
 */
export function ScoreBox({ label, spot, entry: { text, untouched, fault, type }, onNext }: Props) {
  const { atFault } = useInputStyles();
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), [spot, text]);
  // Renewed for each spot, and by nothing else that redraws the screen while she types.
  const { selection } = useMemo(
    () => ({ spot, selection: { start: untouched ? 0 : text.length, end: text.length } }),
    [spot, text, untouched],
  );

  return (
    <TextField
      bare
      ref={input}
      label={label}
      value={text}
      onChange={type}
      selection={selection}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      contextMenuHidden
      blurOnSubmit={false}
      onSubmitEditing={onNext}
      maxFontSizeMultiplier={1.3}
      style={[styles.box, !!fault && atFault]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 64,
    paddingHorizontal: 2,
    paddingVertical: 4,
    textAlign: 'center',
    fontFamily: TYPE_SCALE.title.fontFamily,
    fontSize: TYPE_SCALE.title.fontSize,
  },
});
