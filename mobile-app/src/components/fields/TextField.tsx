import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/theme';
import { TYPE_SCALE } from '../../theme/typeScale';
import { LARGEST_TEXT_SCALE, Words } from '../Words';
import { Field, useInputStyles, type FieldProps } from './Field';
import { useFocusRing } from './useFocusRing';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onChange' | 'value'> & {
    value: string;
    onChange: (text: string) => void;
    /** Makes it a box of at least this many lines. */
    lines?: number;
    /** Shows a counter. Longer text is never cut: the form's rule refuses it. */
    limit?: number;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hint,
  error,
  bare,
  grow,
  focusRef,
  value,
  onChange,
  lines,
  limit,
  style,
  ...input
}: TextFieldProps) {
  const styles = useInputStyles();
  const { ring, handlers } = useFocusRing(input);
  // As the rules count: an emoji is one character.
  const { length } = limit === undefined ? value : [...value];
  const { lineHeight } = TYPE_SCALE.input;
  const tall = lines !== undefined && { lineHeight, minHeight: (lines + 1) * lineHeight };
  return (
    <Field label={label} hint={hint} error={error} bare={bare} grow={grow} focusRef={focusRef}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        multiline={!!tall}
        textAlignVertical={tall ? 'top' : 'center'}
        placeholderTextColor={usePalette().placeholder}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        {...input}
        {...handlers}
        value={value}
        onChangeText={onChange}
        style={[styles.box, styles.text, tall, ring, !!error && styles.atFault, style]}
      />
      {limit !== undefined && (
        <Words
          type="caption"
          ink={length > limit ? 'danger' : 'muted'}
          style={{ alignSelf: 'flex-end' }}
        >
          {`${length}/${limit}`}
        </Words>
      )}
    </Field>
  );
}
