import type { Pupil } from '@divit/domain/records/kinds/students';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../hooks/useTextRoom';
import { RADIUS, themedStyles } from '../theme/theme';
import { Column, Row } from './Layout';
import { Words } from './Words';

type Named = Pick<Pupil, 'number' | 'fullName'>;

/** Two students can share a name, so pickers and labels give the number too. */
export const pupilLabel = ({ number, fullName }: Named): string => `${number} ${fullName}`;

export const pupilChoices = (pupils: readonly Pupil[]) =>
  pupils.map((pupil) => ({ value: pupil.id, label: pupilLabel(pupil) }));

export function NumberDisc({ number }: { number: number }) {
  return (
    <View style={useStyles().disc}>
      <Words type="label" ink="onActionTint" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {number}
      </Words>
    </View>
  );
}

/** The number in a disc, the name over an optional hint, then a badge and whatever is given as children. */
export function PupilLine({
  pupil,
  hint,
  badge,
  children,
}: {
  pupil: Named;
  hint?: string;
  /** Goes under the name where it would squeeze it. */
  badge?: ReactNode;
  children?: ReactNode;
}) {
  const cramped = useIsCramped();
  return (
    <Row gap={10}>
      <NumberDisc number={pupil.number} />
      <Column gap={0} grow>
        <Words type="strong">{pupil.fullName}</Words>
        {!!hint && (
          <Words type="small" ink="muted">
            {hint}
          </Words>
        )}
        {cramped && !!badge && <Row>{badge}</Row>}
      </Column>
      {!cramped && badge}
      {children}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.actionTint,
  },
}));
