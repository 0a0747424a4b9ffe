import { compareText, foldText, searchWords } from '../text/text';
import type { LibraryFile, LibraryFilter } from './libraryFile';

type Placed = Pick<LibraryFile, 'title' | 'id'>;

export const byFileTitle = (a: Placed, b: Placed): number =>
  compareText(a.title, b.title) || Number(a.id > b.id) - Number(a.id < b.id);

export type FileSearch = (filter: LibraryFilter) => LibraryFile[];

/** Sorts and folds the files once, so that each search after it is a plain scan. */
export function searchOver(files: readonly LibraryFile[]): FileSearch {
  const entries = [...files].sort(byFileTitle).map((file) => ({
    file,
    folded: foldText([file.title, ...file.tags, file.description, file.keywords].join(' ')),
  }));

  return ({ category, q }) => {
    const words = searchWords(q);
    return entries
      .filter(({ file }) => category === '' || file.category === category)
      .filter(({ folded }) => words.every((word) => folded.includes(word)))
      .map(({ file }) => file);
  };
}
