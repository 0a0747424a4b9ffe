import { braced, fillPlaceholders, type PlaceholderValues } from '../content/placeholders';
import type { PaperTemplate } from '../content/templates';
import type { AgendaEntry, AgendaWording } from '../records/kinds/meetingDrafts';

/** An entry of the draft, with the words that it prints. */
export type AgendaItem = AgendaWording & { entry: AgendaEntry };

/** What changes while a draft lives on: the year, her school, its principal, the class. */
const PASSING_DETAILS = ['schoolName', 'principalName', 'academicYear', 'className'] as const;
// A class called "7" would otherwise claim every 7 in her text.
const SHORTEST_DETAIL = 3;

const reworded = (wording: AgendaWording, change: (text: string) => string): AgendaWording => ({
  title: change(wording.title),
  text: change(wording.text),
  decision: change(wording.decision),
});

export function agendaOf(
  sample: readonly PaperTemplate[],
  entries: readonly AgendaEntry[] | null,
  values: PlaceholderValues,
): AgendaItem[] {
  const templates = new Map(sample.map((template) => [template.id, template]));
  return (entries ?? sample.map(({ id }) => ({ id, wording: null }))).flatMap((entry) => {
    const wording = entry.wording ?? templates.get(entry.id);
    return wording ? { entry, ...reworded(wording, (text) => fillPlaceholders(text, values)) } : [];
  });
}

/** She edits plain text. Stored with its placeholders back in, it is still right next year. */
export function lastingWording(wording: AgendaWording, values: PlaceholderValues): AgendaWording {
  const details = PASSING_DETAILS.filter((name) => values[name].length >= SHORTEST_DETAIL);
  return reworded(wording, (text) =>
    details.reduce((kept, name) => kept.replaceAll(values[name], braced(name)), text),
  );
}

/** Replaces the entry with the same id. A new one goes in before the closing item. */
export function withEntry(entries: readonly AgendaEntry[], entry: AgendaEntry): AgendaEntry[] {
  return entries.some(({ id }) => id === entry.id)
    ? entries.map((held) => (held.id === entry.id ? entry : held))
    : [...entries.slice(0, -1), entry, ...entries.slice(-1)];
}

export function withEntryAt(entries: readonly AgendaEntry[], entry: AgendaEntry, index: number) {
  const others = entries.filter(({ id }) => id !== entry.id);
  return [...others.slice(0, index), entry, ...others.slice(index)];
}

export const decisionsOf = (agenda: readonly AgendaWording[]): string[] =>
  agenda.flatMap(({ decision }) => decision.split('\n')).filter((line) => line.trim() !== '');
