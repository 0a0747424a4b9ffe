import { cleanLine, foldText } from './text';

const EXTENSION = /\.([a-z0-9]{1,8})$/i;
const NOT_IN_FILE_NAMES = /[\\/:*?"<>|]/g;
// File systems allow 255 bytes, and a Turkish letter takes two.
const LONGEST_STEM = 120;

export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(name)?.[1]?.toLowerCase() ?? '';
  return { stem: name.replace(EXTENSION, ''), extension };
}

const asTyped = (title: string) => title.replace(NOT_IN_FILE_NAMES, '-');

/** Mail programs and share targets garble or cut the names of files that have other letters. */
export function inAscii(title: string): string {
  return title
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** Gives a namer for files that go together, which numbers those that would share a name. */
export function fileNamer(spell = asTyped): (title: string, extension: string) => string {
  const taken = new Set<string>();
  return (title, extension) => {
    const typed = splitFileName(title);
    const bare = typed.extension === extension ? typed.stem : title;
    const stem = cleanLine(spell(bare).slice(0, LONGEST_STEM)) || 'Divit';
    const ending = extension && `.${extension}`;

    let name = `${stem}${ending}`;
    for (let copy = 2; taken.has(foldText(name)); copy++) name = `${stem} (${copy})${ending}`;
    taken.add(foldText(name));
    return name;
  };
}

export const asciiFileName = (title: string, extension: string): string =>
  fileNamer(inAscii)(title, extension);
