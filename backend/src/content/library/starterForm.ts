import type { Strings, Translate } from '@divit/domain/i18n/strings';
import type { HeldSource } from '@divit/domain/papers/form';
import type { Sheet } from '@divit/domain/papers/paper';

type Label = 'title' | 'description' | 'tags';

export type StarterForm = { labels: Strings<Label>; sheets: (source: HeldSource) => Sheet[] };

/** In a form's strings, `|` separates the items of a list. */
export function starterForm<Key extends string>(
  strings: Strings<Key | Label>,
  build: (source: HeldSource, t: Translate<Key | Label>) => Sheet | Sheet[],
): StarterForm {
  return {
    labels: strings,
    sheets: (source) => [build(source, strings.in(source.language))].flat(),
  };
}
