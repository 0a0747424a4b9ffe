const LONGEST_STEM = 100;

/** A readable ASCII file name, since mail programs and share targets garble or cut other letters. */
export function asciiFileName(name: string, extension: string): string {
  const stem = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, LONGEST_STEM)
    .replace(/^-|-$/g, '');
  return `${stem || 'Divit'}.${extension}`;
}
