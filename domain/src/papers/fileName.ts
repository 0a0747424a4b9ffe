const LONGEST_STEM = 120;

/** Mail programs and share targets garble or cut the names of files that have other letters. */
export function asciiStem(name: string): string {
  const stem = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, LONGEST_STEM)
    .replace(/^-|-$/g, '');
  return stem || 'Divit';
}

export const asciiFileName = (name: string, extension: string): string =>
  `${asciiStem(name)}.${extension}`;
