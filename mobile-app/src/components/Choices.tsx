import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, themedStyles, useGutter } from '../theme/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { FIXED_TEXT_SCALE, Words } from './Words';

export type Choice<Value> = { value: Value; label: string; hint?: string; icon?: GlyphName };

export type ChoiceProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

// Leaves the tab before the chosen one partly in view.
const TAB_LEAD = 72;

/** One of a few, as pills. They wrap, or scroll from edge to edge when `scroll` is set. */
export function Pills<Value>({
  label,
  choices,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }) {
  const styles = useStyles();
  const gutter = useGutter();
  const pills = (
    <Row gap={0} wrap={!scroll} role="radiogroup" aria-label={label} style={styles.pills}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const ink = chosen ? 'onActionTint' : 'muted';
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={styles.pillTarget}
          >
            <Row gap={6} style={[styles.pill, chosen && styles.chosenPill]}>
              {choice.icon && <Glyph name={choice.icon} ink={ink} size={15} />}
              <Words type="label" ink={ink}>
                {choice.label}
              </Words>
            </Row>
          </Tappable>
        );
      })}
    </Row>
  );
  if (!scroll) return pills;
  return (
    <View style={{ marginHorizontal: -gutter }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        {pills}
      </ScrollView>
    </View>
  );
}

/** The sections of a screen, as scrolling tabs with an underline. */
export function SectionTabs<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const gutter = useGutter();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<unknown, number>());

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (offsets.current.get(value) ?? 0) - TAB_LEAD) });
  }, [value]);

  function notePlace(tab: Value, x: number) {
    offsets.current.set(tab, x);
    if (tab === value)
      scroller.current?.scrollTo({ x: Math.max(0, x - TAB_LEAD), animated: false });
  }

  return (
    <View style={[styles.tabs, { marginHorizontal: -gutter }]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: gutter - 12 }}
      >
        <Row gap={0} role="tablist" aria-label={label}>
          {choices.map((choice) => {
            const chosen = choice.value === value;
            return (
              <Tappable
                key={String(choice.value)}
                role="tab"
                aria-selected={chosen}
                label={choice.label}
                onPress={() => onChange(choice.value)}
                onLayout={({ nativeEvent }) => notePlace(choice.value, nativeEvent.layout.x)}
                style={[styles.tab, chosen && styles.chosenTab]}
              >
                {choice.icon && (
                  <Glyph name={choice.icon} ink={chosen ? 'action' : 'muted'} size={15} />
                )}
                <Words
                  type="strong"
                  ink={chosen ? 'action' : 'muted'}
                  maxFontSizeMultiplier={FIXED_TEXT_SCALE}
                >
                  {choice.label}
                </Words>
              </Tappable>
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pills: { columnGap: 6 },
  pillTarget: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosenPill: { borderColor: palette.action, backgroundColor: palette.actionTint },
  tabs: { borderBottomWidth: 1, borderBottomColor: palette.border },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosenTab: { borderBottomColor: palette.action },
}));
