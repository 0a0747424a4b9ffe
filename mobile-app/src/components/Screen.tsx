import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineNotice, OfflineRibbon, SyncNotices, WaitingSign } from '../features/sync/SyncSigns';
import { useFittingScale } from '../hooks/useTextRoom';
import { goBack } from '../lib/goBack';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { COLUMN_WIDTH, themedStyles, TOUCH, useGutter } from '../theme/theme';
import { GlyphButton } from './Button';
import { Column, Row } from './Layout';
import { RevealingScroll } from './RevealingScroll';
import { FIXED_TEXT_SCALE, TextCap, Words } from './Words';

const TAB_BAR_ROOM = 92;

const ClearanceContext = createContext(0);
/** The room that scrolling content must leave below it, for the home bar and the floating tab bar. */
export const useBottomClearance = (): number => use(ClearanceContext);

export type ScreenProps = {
  title: string;
  /** One muted sentence under the title. */
  subtitle?: string;
  /** Icon buttons at the end of the head. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** One of the five tabs, which leaves room for the tab bar. */
  tab?: boolean;
  /** Has no back button. Tabs are roots. */
  root?: boolean;
  /** False when the content holds a `LongList`, a `Scroller` or a grid. */
  scroll?: boolean;
  /** Lets a grid use a tablet's width. */
  wide?: boolean;
  /** For rows that she taps in a lesson: head and footer stay low, and losing the signal moves nothing. */
  steady?: boolean;
  /** Replaces the offline strip's usual sentence. */
  offlineText?: string;
  children: ReactNode;
};

/** Scrolls from edge to edge, with its content inside the gutters. */
export function Scroller({ children }: { children: ReactNode }) {
  const gutter = useGutter();
  const padding = { gap: 12, paddingHorizontal: gutter, paddingBottom: useBottomClearance() };
  return (
    <RevealingScroll style={{ marginHorizontal: -gutter }} contentContainerStyle={padding}>
      {children}
    </RevealingScroll>
  );
}

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  tab,
  root = tab,
  scroll = true,
  wide,
  steady,
  offlineText,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const column = [
    styles.column,
    { maxWidth: COLUMN_WIDTH[wide ? 'grid' : 'reading'], paddingHorizontal: useGutter() },
  ];
  const fitting = useFittingScale();
  const fixedScale = steady ? fitting : FIXED_TEXT_SCALE;
  const belowAll = bottom + (tab ? TAB_BAR_ROOM : 0);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The room that a footer leaves for the bars may lie behind the keyboard.
      keyboardVerticalOffset={footer ? -belowAll : 0}
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Column gap={8} grow style={column}>
        {steady && <OfflineRibbon />}
        <Row gap={4} style={[styles.head, !root && styles.headWithBack]}>
          {!root && <GlyphButton icon="arrow-left" label={t('back')} onPress={goBack} />}
          <Column gap={0} grow>
            <Words
              type="title"
              role="heading"
              numberOfLines={steady ? 1 : 2}
              maxFontSizeMultiplier={fixedScale}
            >
              {title}
            </Words>
            {!!subtitle && (
              <Words
                type="small"
                ink="muted"
                numberOfLines={steady ? 2 : 3}
                maxFontSizeMultiplier={fixedScale}
              >
                {subtitle}
              </Words>
            )}
          </Column>
          {actions}
          <WaitingSign />
        </Row>
        {!steady && <OfflineNotice text={offlineText} />}
        <SyncNotices />
        <ClearanceContext value={16 + (footer ? 0 : belowAll)}>
          {scroll ? (
            <Scroller>{children}</Scroller>
          ) : (
            <Column gap={8} grow>
              {children}
            </Column>
          )}
        </ClearanceContext>
      </Column>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: belowAll + 12 }]}>
          <Column gap={8} style={column}>
            <TextCap value={fixedScale}>{footer}</TextCap>
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', alignSelf: 'center' },
  head: { minHeight: TOUCH + 20, paddingTop: 16, paddingBottom: 4 },
  headWithBack: { marginLeft: -12 },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
