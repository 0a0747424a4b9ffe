import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFittingScale } from '../hooks/useTextRoom';
import { themedStyles, useGutter, useIsWide } from '../theme/theme';
import type { MenuAction } from './ActionMenu';
import { Button, GlyphButton } from './Button';
import { Column, Row } from './Layout';
import { TextCap } from './Words';

type Props = {
  main: MenuAction;
  /** Icons on a phone, with their words on a tablet. Printing comes last. */
  others?: readonly MenuAction[];
  /** Comes above the buttons. */
  children?: ReactNode;
};

/** The buttons of a class section, under her thumb and in the same place in each. */
export function SectionBar({ main, others = [], children }: Props) {
  const gutter = useGutter();
  const Other = useIsWide() ? Button : GlyphButton;
  const edges = {
    marginHorizontal: -gutter,
    paddingHorizontal: gutter,
    paddingBottom: useSafeAreaInsets().bottom + 8,
  };
  return (
    <TextCap value={useFittingScale()}>
      <Column gap={6} style={[useStyles().bar, edges]}>
        {children}
        <Row>
          <Column grow>
            <Button {...main} />
          </Column>
          {others.map((action) => (
            <Other key={action.label} look="secondary" {...action} />
          ))}
        </Row>
      </Column>
    </TextCap>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    // Takes back the screen's gap, so that rows scroll right under the bar.
    marginTop: -8,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
