import type { Strings } from '@divit/domain/i18n/strings';
import { router } from 'expo-router';
import { useStrings } from '../lib/i18n/useStrings';
import type { GlyphName } from './Glyph';
import { Column } from './Layout';
import { MenuCard } from './MenuCard';

type Props<Key extends string> = {
  /** Holds each entry's title under its key, and its hint under the key with "Hint" added. */
  strings: NoInfer<Strings<Key | `${Key}Hint`>>;
  entries: readonly { key: Key; icon: GlyphName; to: string }[];
};

export function Menu<Key extends string>({ strings, entries }: Props<Key>) {
  const t = useStrings(strings);
  return (
    <Column gap={8}>
      {entries.map(({ key, icon, to }) => (
        <MenuCard
          key={key}
          icon={icon}
          title={t(key)}
          hint={t(`${key}Hint`)}
          onPress={() => router.push(to)}
        />
      ))}
    </Column>
  );
}
