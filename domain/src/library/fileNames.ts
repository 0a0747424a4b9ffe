import { cleanLine, foldText } from '../text/text';

const EXTENSION = /\.([a-z0-9]{1,8})$/i;
const NOT_IN_FILE_NAMES = /[\\/:*?"<>|]/g;

export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(name)?.[1]?.toLowerCase() ?? '';
  return { stem: name.replace(EXTENSION, ''), extension };
}

/** Gives a namer for one mail's files, which numbers those that share a title. */
export function fileNamer(): (title: string, extension: string) => string {
  const taken = new Set<string>();
  return (title, extension) => {
    const typed = splitFileName(title);
    const bare = typed.extension === extension ? typed.stem : title;
    const stem = cleanLine(bare.replace(NOT_IN_FILE_NAMES, '-'));
    const ending = extension && `.${extension}`;

    let name = `${stem}${ending}`;
    for (let copy = 2; taken.has(foldText(name)); copy++) name = `${stem} (${copy})${ending}`;
    taken.add(foldText(name));
    return name;
  };
}
