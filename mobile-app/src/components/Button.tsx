import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { BRAND } from '../theme/palette';
import { useInk, type Ink } from '../theme/ink';
import { RADIUS, themedStyles } from '../theme/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

const INKS = {
  primary: 'onAction',
  secondary: 'action',
  quiet: 'action',
  danger: 'danger',
  gold: 'onGold',
  onNavy: 'onNavy',
} satisfies Record<string, Ink>;

type Props = {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof INKS;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  look = 'primary',
  icon,
  busy,
  disabled,
  grow,
  style,
  onPress,
}: Props) {
  const styles = useStyles();
  const ink = INKS[look];
  const color = useInk(ink);
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles.labelled, styles[look], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={color} aria-hidden />
      ) : (
        icon && <Glyph name={icon} ink={ink} size={17} />
      )}
      <Words type="strong" ink={ink} center>
        {label}
      </Words>
    </Tappable>
  );
}

export function GlyphButton({
  label,
  icon,
  look = 'quiet',
  disabled,
  style,
  onPress,
}: Omit<Props, 'busy' | 'grow'> & { icon: GlyphName }) {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[look], style]}
    >
      <Glyph name={icon} ink={INKS[look]} size={20} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.control,
  },
  labelled: { paddingHorizontal: 14, paddingVertical: 10, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: palette.action },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.info.border },
  quiet: {},
  onNavy: {},
  danger: {
    backgroundColor: palette.danger.fill,
    borderWidth: 1,
    borderColor: palette.danger.border,
  },
  gold: { backgroundColor: BRAND.gold, minHeight: 52 },
}));
