import { classMentionIn } from '../classes/className';
import type { Language } from '../i18n/language';
import { groupInto, sumOf } from '../lists';
import { splitTable } from '../tables/splitTable';
import type { NamedTable } from '../tables/table';
import { Refusal } from '../validation/refusal';
import { blocksOf, type Block } from './reading/blocks';
import { startsWithDigit } from './reading/cellKinds';
import { ClassTally } from './reading/classTally';
import type { ClassTitle } from './reading/furniture';
import { listRows } from './reading/listRow';
import { readBlock, startsOver } from './reading/readBlock';
import { unfold } from './reading/unfold';
import { MAX_LISTED, MAX_PASTED_LENGTH, type RosterPreview } from './rosterPreview';
import { rosterStrings as strings } from './strings';

/** Each list that has no name is a class of its own, known by its title object alone. */
type Title = Partial<ClassTitle>;
type Found = { title: Title; tally: ClassTally };

const tooMany = () => new Refusal(413, 'too_many_students', strings.phrase('tooMany', MAX_LISTED));

/** Each sheet's blocks. Beside a real list, a sheet with no sign of being one is a cover or notes. */
function sheetsOf(tables: readonly NamedTable[]): Block[][] {
  const sheets = tables.map(({ name, rows }) =>
    blocksOf(unfold(listRows(rows)), classMentionIn(name)),
  );
  const lists = sheets.filter((blocks) =>
    blocks.some(({ title, headings, rows }) => title || headings || rows.some(startsWithDigit)),
  );
  return lists.length > 0 ? lists : sheets;
}

function readSheet(blocks: readonly Block[], tallyOf: (title: Title) => ClassTally): void {
  let title: Title = {};
  let isTitleUsed = false;

  for (const block of blocks) {
    if (block.title || (isTitleUsed && startsOver(block))) {
      [title, isTitleUsed] = [block.title ?? {}, false];
    }
    const [firstRow] = block.rows;
    if (!firstRow) continue;

    const { entries, mayBeCounter } = readBlock(block);
    const tally = tallyOf(title);
    if (mayBeCounter) tally.note(firstRow, 'maybe_counter');
    for (const entry of entries) {
      (entry.className ? tallyOf({ name: entry.className }) : tally).add(entry);
    }
    isTitleUsed = tally.students.size > 0;
    if (isTitleUsed && block.total && block.total.stated > tally.rowsSeen) {
      tally.note(block.total.source, 'short_of_total');
    }
  }
}

/** The classes in a file's tables, each with its students and the rows that could not be read. */
export function readRoster(tables: readonly NamedTable[], language: Language): RosterPreview {
  const found = new Map<string | Title, Found>();
  function tallyOf(title: Title): ClassTally {
    const key = title.name ? `${title.programme} ${title.name}` : title;
    const entry = found.get(key) ?? { title, tally: new ClassTally(language) };
    if (found.set(key, entry).size > MAX_LISTED.classes) throw tooMany();
    return entry.tally;
  }
  for (const blocks of sheetsOf(tables)) readSheet(blocks, tallyOf);

  const students = sumOf([...found.values()].map(({ tally }) => tally.students.size));
  if (students > MAX_LISTED.students) throw tooMany();
  // Beside real classes, nameless text with no student in it is not worth a report.
  const lists = [...found.values()].filter(({ title, tally }) =>
    title.name || students === 0 ? tally.rowsSeen > 0 : tally.students.size > 0,
  );
  if (lists.length === 0) throw new Refusal(400, 'no_students', strings.phrase('noStudents'));

  const namesakes = groupInto(lists, ({ title }) => title.name);
  return {
    classes: lists.map(({ title: { name, programme }, tally }) => ({
      name:
        programme && namesakes.get(name)?.length !== 1 ? `${programme} ${name}` : (name ?? null),
      students: [...tally.students.values()],
      problems: tally.problems(),
    })),
  };
}

export function readPastedRoster(text: string, language: Language): RosterPreview {
  if (text.length > MAX_PASTED_LENGTH) {
    throw new Refusal(
      413,
      'too_large',
      strings.phrase('pasteTooLong', { limit: MAX_PASTED_LENGTH }),
    );
  }
  return readRoster([{ name: '', rows: splitTable(text) }], language);
}
