/** A sheet under its name. Text and PDF files hold one table, whose name is empty. */
export type NamedTable = { name: string; rows: string[][] };
