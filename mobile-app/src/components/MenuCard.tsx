import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme/theme';
import { Card } from './Card';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Row } from './Layout';
import { Words } from './Words';

export function GlyphTile({ icon }: { icon: GlyphName }) {
  return (
    <View style={useStyles().tile}>
      <Glyph name={icon} ink="onActionTint" />
    </View>
  );
}

type Props = {
  icon: GlyphName;
  title: string;
  hint?: string;
  trailing?: ReactNode;
  onPress: () => unknown;
};

/** A card that leads to another screen. */
export function MenuCard({ icon, title, hint, trailing, onPress }: Props) {
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <GlyphTile icon={icon} />
        <Column gap={0} grow>
          <Words type="strong">{title}</Words>
          {!!hint && (
            <Words type="small" ink="muted">
              {hint}
            </Words>
          )}
        </Column>
        {trailing}
        <Glyph name="chevron-right" />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.actionTint,
  },
}));
