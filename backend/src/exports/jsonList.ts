export const ITEMS_PER_PIECE = 4000;

/** A list as JSON, a piece at a time: many years' marks in one string would fill a process's memory. */
export function* jsonListPieces(items: readonly unknown[], before: string, after = '') {
  yield `${before}[`;
  for (let start = 0; start < items.length; start += ITEMS_PER_PIECE) {
    const listed = JSON.stringify(items.slice(start, start + ITEMS_PER_PIECE));
    yield `${start > 0 ? ',' : ''}${listed.slice(1, -1)}`;
  }
  yield `]${after}`;
}
