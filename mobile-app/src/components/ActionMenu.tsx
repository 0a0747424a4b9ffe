import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { GlyphButton } from './Button';
import { Dialog } from './Dialog';
import { Glyph, type GlyphName } from './Glyph';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Words } from './Words';

export type MenuAction = {
  label: string;
  icon: GlyphName;
  danger?: boolean;
  onPress: () => unknown;
};

type Props = {
  title: string;
  /** A false entry is left out. */ actions: readonly (MenuAction | false)[];
};

export function ActionDialog({ title, actions, onClose }: Props & { onClose: () => void }) {
  return (
    <Dialog low title={title} onClose={onClose}>
      <Column gap={4}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, danger, onPress }) => (
            <Tappable
              key={label}
              label={label}
              style={styles.action}
              onPress={() => {
                onClose();
                onPress();
              }}
            >
              <Glyph name={icon} ink={danger ? 'danger' : 'action'} />
              <Words type="strong" ink={danger ? 'danger' : 'text'}>
                {label}
              </Words>
            </Tappable>
          ))}
      </Column>
    </Dialog>
  );
}

/** A button of three dots that opens a list of actions. */
export function ActionMenu({ label, ...menu }: Props & { label?: string }) {
  const t = useStrings(commonStrings);
  const [open, setOpen] = useState(false);
  return (
    <>
      <GlyphButton
        icon="more-vertical"
        label={label ?? t('moreActions')}
        onPress={() => setOpen(true)}
      />
      {open && <ActionDialog {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
