import { countFrom } from '@divit/domain/lists';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../lib/i18n/commonStrings';
import { problemOf } from '../lib/i18n/problemOf';
import { useLanguage, useStrings } from '../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Row } from './Layout';
import { GlyphTile } from './MenuCard';
import { Words } from './Words';

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const styles = useStyles();
  return (
    <Column gap={8} accessible role="progressbar" aria-label={useStrings(commonStrings)('loading')}>
      {countFrom(1, rows).map((row) => (
        <Card key={row}>
          <Row gap={12}>
            <View style={[styles.bone, styles.square]} />
            <Column gap={8} grow>
              <View style={[styles.bone, styles.longLine]} />
              <View style={[styles.bone, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

type EmptyProps = {
  icon: GlyphName;
  title: string;
  message?: string;
  action?: { label: string; icon?: GlyphName; onPress: () => unknown };
  /** Further ways forward, below the action. */
  children?: ReactNode;
};

export function EmptyCard({ icon, title, message, action, children }: EmptyProps) {
  const styles = useStyles();
  return (
    <Card style={styles.empty}>
      <GlyphTile icon={icon} />
      <Words type="cardTitle" center>
        {title}
      </Words>
      {!!message && (
        <Words ink="muted" center>
          {message}
        </Words>
      )}
      {(action || children) && (
        <Column gap={8} style={styles.waysOn}>
          {action && <Button icon="plus" {...action} />}
          {children}
        </Column>
      )}
    </Card>
  );
}

export function ErrorCard({
  title,
  error,
  onRetry,
}: {
  title?: string;
  error: unknown;
  /** Left out when trying again cannot help. */
  onRetry?: () => unknown;
}) {
  const t = useStrings(commonStrings);
  return (
    <Card tone="danger">
      <Column gap={4} accessible role="alert">
        <Row>
          <Glyph name="alert-circle" ink="danger" />
          <Words type="cardTitle" ink="danger">
            {title ?? t('couldNotLoad')}
          </Words>
        </Row>
        <Words ink="danger">{problemOf(error, useLanguage()).message}</Words>
      </Column>
      {onRetry && (
        <Button look="secondary" icon="refresh-cw" label={t('retry')} onPress={onRetry} />
      )}
    </Card>
  );
}

export type Read<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

/** What stands in for a read that has no data yet: a skeleton, or its error with Retry. */
export function Awaiting({ read }: { read: Omit<Read<unknown>, 'data'> }) {
  return read.error ? <ErrorCard error={read.error} onRetry={read.refetch} /> : <Skeleton />;
}

/** Shows what was last read, even when reading it again has failed. */
export function WhenRead<Data>({
  read,
  children,
}: {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}) {
  return read.data === undefined ? <Awaiting read={read} /> : children(read.data);
}

const useStyles = themedStyles((palette) => ({
  bone: { borderRadius: RADIUS.control, backgroundColor: palette.border },
  square: { width: 40, height: 40 },
  longLine: { width: '70%', height: 12 },
  shortLine: { width: '40%', height: 10 },
  waysOn: { maxWidth: '100%', paddingTop: 4 },
  empty: {
    gap: 10,
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 24,
    borderStyle: 'dashed',
    borderColor: palette.inputBorder,
  },
}));
