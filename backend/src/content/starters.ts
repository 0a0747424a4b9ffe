import { createHash } from 'node:crypto';
import type { ContentInput, ContentKind } from '@divit/domain/content/sharedContent';

/** Starter items under keys that never change: a new key is a new item to every existing server. */
export type Starters<Kind extends ContentKind> = Record<string, Omit<ContentInput<Kind>, 'id'>>;

/** The same UUID on every server. */
export function starterId(kind: string, key: string): string {
  return createHash('sha256')
    .update(`${kind}/${key}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
