import type { SchoolClass } from '../records/kinds/classes';
import { capitals } from '../text/text';
import type { PaperOwner } from './form';
import type { Paper, Sheet } from './paper';
import { classTitle, sheetHead } from './parts';

/** One upright sheet under a class's name and its own academic year. */
export function classPaper(
  owner: PaperOwner,
  schoolClass: SchoolClass,
  formName: string,
  body: Pick<Sheet, 'blocks' | 'signatures'>,
): Paper {
  const { language } = owner;
  const title = `${classTitle(schoolClass, language)} ${capitals(formName, language)}`;
  const head = sheetHead(owner, schoolClass.academicYear, title);
  return {
    name: `${schoolClass.name} ${formName}`,
    language,
    sheets: [{ orientation: 'portrait', ...head, ...body }],
  };
}
