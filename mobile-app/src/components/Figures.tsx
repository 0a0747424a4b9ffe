import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFittingScale } from '../hooks/useTextRoom';
import { BRAND } from '../theme/palette';
import { RADIUS, themedStyles } from '../theme/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Row } from './Layout';
import { Words, LARGEST_TEXT_SCALE } from './Words';

type Figure = { label: string; value: string | number; icon?: GlyphName };

type Look = { onNavy?: boolean; slim?: boolean };

// A tap on a mark or a score changes one or two of a band's figures.
const Tile = memo(function Tile({ label, value, icon, onNavy, slim }: Figure & Look) {
  const styles = useStyles();
  const fitting = useFittingScale();
  const scale = slim ? fitting : LARGEST_TEXT_SCALE;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, onNavy ? styles.navyTile : styles.insetTile, slim && styles.slimTile]}
    >
      <Row gap={4}>
        {icon && <Glyph name={icon} ink={onNavy ? 'gold' : 'action'} size={15} />}
        <Words type="cardTitle" ink={onNavy ? 'onNavy' : 'text'} maxFontSizeMultiplier={scale}>
          {value}
        </Words>
      </Row>
      <Words
        type="caption"
        ink={onNavy ? 'onNavyMuted' : 'muted'}
        center
        maxFontSizeMultiplier={scale}
      >
        {label}
      </Words>
    </View>
  );
});

function Tiles({ figures, ...look }: Look & { figures: readonly Figure[] }) {
  return (
    <Row gap={look.slim ? 4 : 6} wrap style={useStyles().tiles}>
      {figures.map((figure) => (
        <Tile key={figure.label} {...figure} {...look} />
      ))}
    </Row>
  );
}

/** Figures set into a card. */
export function InsetFigures({ figures }: { figures: readonly Figure[] }) {
  return <Tiles figures={figures} />;
}

/** The navy band of totals. Its children come above the figures. */
export function SummaryBand({
  figures = [],
  slim,
  children,
}: {
  figures?: readonly Figure[];
  /** For a screen that needs its height for rows. */
  slim?: boolean;
  children?: ReactNode;
}) {
  return (
    <Column gap={8} style={[useStyles().band, { padding: children ? 12 : slim ? 4 : 6 }]}>
      {children}
      {figures.length > 0 && <Tiles figures={figures} onNavy slim={slim} />}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  band: { borderRadius: RADIUS.card, backgroundColor: BRAND.band },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 52,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: 8,
  },
  slimTile: { paddingVertical: 1 },
  navyTile: { backgroundColor: BRAND.tile },
  insetTile: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.inset },
}));
