import { postsOf } from '@divit/domain/duty/dutyWeek';
import { isSameName } from '@divit/domain/duty/names';
import { namesAt, type DutyPost } from '@divit/domain/duty/posts';
import type { DutyList } from '@divit/domain/records/kinds/dutyLists';
import type { ReactNode } from 'react';
import { GlyphButton } from '../../components/Button';
import { useToneStyle } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Column, Row } from '../../components/Layout';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useOwnProfile } from '../../hooks/useRecords';
import { useHasLargeText } from '../../hooks/useTextRoom';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import type { NameSlot } from './pickers';
import { dutyStrings } from './strings';
import { postName } from './wording';

export type PostsProps = { list: DutyList; onOpen: (slot: NameSlot) => void };

function NameTag({ list, slot, onOpen }: PostsProps & { slot: NameSlot }) {
  const styles = useStyles();
  const t = useStrings(dutyStrings);
  const { name, weekday, location } = slot;
  const clashes = location !== null && postsOf(list.entries, name, weekday).length > 1;
  const isHers = isSameName(name, useOwnProfile().displayName);
  const tone = clashes ? 'warning' : isHers ? 'info' : undefined;
  const label = `${postName(slot, useLanguage())}: ${name}`;

  return (
    <Tappable
      label={clashes ? `${label}, ${t('twoPlaces')}` : label}
      onPress={() => onOpen(slot)}
      style={[styles.tag, styles.filled, useToneStyle(tone)]}
    >
      {tone && <Glyph name={clashes ? 'alert-triangle' : 'user'} ink={tone} size={14} />}
      <Column gap={0} grow>
        <Words type={tone ? 'strong' : 'body'} ink={tone}>
          {name}
        </Words>
        {clashes && (
          <Words type="caption" ink="warning">
            {t('twoPlaces')}
          </Words>
        )}
      </Column>
    </Tappable>
  );
}

export function PostLine({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  const stacked = useHasLargeText();
  const Line = stacked ? Column : Row;
  return (
    <Line gap={0}>
      <Words type="label" ink="muted" style={!stacked && styles.label}>
        {label}
      </Words>
      <Row gap={0} grow={!stacked}>
        {children}
      </Row>
    </Line>
  );
}

export function PostRow({
  label,
  post,
  list,
  onOpen,
}: PostsProps & { label: string; post: DutyPost }) {
  const styles = useStyles();
  const t = useStrings(dutyStrings);
  const names = namesAt(list, post);
  const add = {
    label: t('addNameTo', { post: postName(post, useLanguage()) }),
    onPress: () => onOpen({ ...post, name: '' }),
  };

  if (names.length === 0) {
    return (
      <PostLine label={label}>
        <Tappable {...add} style={[styles.tag, styles.vacant]}>
          <Glyph name="plus" ink="action" size={15} />
          <Words type="small" ink="muted">
            {t('addName')}
          </Words>
        </Tappable>
      </PostLine>
    );
  }
  return (
    <PostLine label={label}>
      <Column gap={4} grow>
        {names.map((name, at) => (
          <NameTag key={at} list={list} slot={{ ...post, name }} onOpen={onOpen} />
        ))}
      </Column>
      <GlyphButton icon="plus" {...add} style={styles.another} />
    </PostLine>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { width: '32%', flexShrink: 0, paddingRight: 4 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  filled: { borderColor: palette.border, backgroundColor: palette.inset },
  vacant: { flex: 1, borderStyle: 'dashed', borderColor: palette.inputBorder },
  another: { marginRight: -10 },
}));
