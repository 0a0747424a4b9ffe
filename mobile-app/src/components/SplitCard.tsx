import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palette';
import { Card } from './Card';
import { Tappable, type TappableProps } from './Tappable';

type Props = Omit<TappableProps, 'style'> & {
  /** For a class list, where as many rows as can should show. */
  dense?: boolean;
  tone?: Tone;
  /** Icon buttons. */ beside: ReactNode;
};

/** A card that is one large target, with smaller buttons beside that target and not inside it. */
export function SplitCard({ tone, dense, beside, ...target }: Props) {
  return (
    <Card tone={tone} style={[styles.card, dense && styles.denseCard]}>
      <Tappable {...target} style={[styles.target, dense && styles.denseTarget]} />
      {beside}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 2 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  denseCard: { paddingRight: 8 },
  denseTarget: { gap: 10, paddingVertical: 8, paddingLeft: 8, paddingRight: 4 },
});
