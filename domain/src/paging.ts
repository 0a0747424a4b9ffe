export const PAGE_LENGTH = 50;

export type Page<Item> = { data: Item[]; nextCursor: string | null };
