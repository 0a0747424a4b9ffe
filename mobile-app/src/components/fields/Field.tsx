import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { RADIUS, themedStyles, TOUCH } from '../../theme/theme';
import { TYPE_SCALE } from '../../theme/typeScale';
import { Glyph, type GlyphName } from '../Glyph';
import { Column, Row } from '../Layout';
import { useReveal } from '../RevealingScroll';
import { Tappable } from '../Tappable';
import { Words } from '../Words';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only, as in a table's row. */
  bare?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** Lets a form bring a field that has no cursor into view, when it is the first at fault. */
  focusRef?: Ref<{ focus: () => void }>;
};

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  bare,
  grow,
  focusRef,
  children,
}: FieldProps & { children: ReactNode }) {
  const whole = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(focusRef, () => ({ focus: () => whole.current && reveal(whole.current) }), [
    reveal,
  ]);
  return (
    <Column ref={whole} gap={4} grow={grow}>
      {!bare && (
        <Words type="label" ink="muted">
          {label}
        </Words>
      )}
      {children}
      {error ? (
        <FieldFault text={error} />
      ) : (
        !!hint && (
          <Words type="small" ink="muted">
            {hint}
          </Words>
        )
      )}
    </Column>
  );
}

export function FieldFault({ text }: { text: string }) {
  return (
    <Row gap={6} accessible role="alert">
      <Glyph name="alert-circle" ink="danger" size={15} />
      <Words type="small" ink="danger">
        {text}
      </Words>
    </Row>
  );
}

type OpenerProps = FieldProps & {
  shown: string;
  placeholder: string;
  icon: GlyphName;
  onPress: () => void;
  beside?: ReactNode;
};

/** A field that looks like an input and opens a picker. */
export function OpenerField({ shown, placeholder, icon, onPress, beside, ...field }: OpenerProps) {
  const styles = useInputStyles();
  return (
    <Field {...field}>
      <Row gap={4}>
        <Tappable
          label={`${field.label}: ${shown || placeholder}`}
          accessibilityHint={field.error ?? field.hint}
          onPress={onPress}
          style={[styles.box, styles.opener, !!field.error && styles.atFault]}
        >
          <Words type="input" ink={shown ? 'text' : 'placeholder'} grow>
            {shown || placeholder}
          </Words>
          <Glyph name={icon} />
        </Tappable>
        {beside}
      </Row>
    </Field>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH + 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.inputBorder,
    backgroundColor: palette.card,
  },
  // No line height: it pushes a one-line input's text off centre on iOS.
  text: {
    fontFamily: TYPE_SCALE.input.fontFamily,
    fontSize: TYPE_SCALE.input.fontSize,
    color: palette.text,
  },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  focused: {
    borderColor: palette.action,
    outlineColor: palette.action,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  atFault: { borderColor: palette.danger.text, outlineColor: palette.danger.text },
}));
