import { shiftDay, type Day } from '../dates/days';
import { spanOfEntry } from '../dates/schoolWeeks';
import type { SchoolYear } from '../dates/schoolYear';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import type { ShownEntry } from './entries';
import { isOfficialTerm } from './entriesOn';
import { entryTypeNames, typeOfEntry } from './entryTypes';

const strings = defineStrings('icsFile', {
  en: {
    file: 'school-calendar-{{year}}.ics',
    name: '{{year}} school calendar',
    begins: '{{title}} begins',
    ends: '{{title}} ends',
    halfDay: '{{title}} (half day)',
  },
  tr: {
    file: 'okul-takvimi-{{year}}.ics',
    name: '{{year}} okul takvimi',
    begins: '{{title}} başlıyor',
    ends: '{{title}} bitiyor',
    halfDay: '{{title}} (yarım gün)',
  },
});

const BYTES_PER_LINE = 75;
/** The code points at which UTF-8 takes one more byte. */
const UTF8_STEPS = [0, 0x80, 0x800, 0x10000];

const escaped = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\n/g, '\\n');
const dateValue = (day: Day) => `VALUE=DATE:${day.replace(/-/g, '')}`;

/** RFC 5545 counts a line in bytes, and a fold must not cut a letter in two. */
function folded(line: string): string {
  let [text, bytes] = ['', 0];
  for (const letter of line) {
    const size = UTF8_STEPS.filter((step) => (letter.codePointAt(0) ?? 0) >= step).length;
    if (bytes + size > BYTES_PER_LINE) [text, bytes] = [`${text}\r\n `, 1];
    text += letter;
    bytes += size;
  }
  return `${text}\r\n`;
}

/** A whole term would lie across every day of her own calendar, so only its two ends go in. */
function eventsOf(entry: ShownEntry, language: Language) {
  const t = strings.in(language);
  const { id, title } = entry;
  const { from, to } = spanOfEntry(entry);
  const type = typeOfEntry(entry);
  if (!isOfficialTerm(entry)) {
    return [{ id, type, from, to, title: type === 'halfDay' ? t(type, { title }) : title }];
  }
  return [
    { id: `${id}-begins`, type, from, to: from, title: t('begins', { title }) },
    { id: `${id}-ends`, type, from: to, to, title: t('ends', { title }) },
  ];
}

/** Entries as all-day events. Each keeps its UID, so importing a newer file makes no second copy. */
export function icsFile(
  entries: readonly ShownEntry[],
  { year, language, now }: { year: SchoolYear; language: Language; now: Date },
) {
  const t = strings.in(language);
  const stamp = now.toISOString().replace(/[-:]|\.\d+/g, '');
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Divit//School calendar//EN',
    'CALSCALE:GREGORIAN',
    `X-WR-CALNAME:${escaped(t('name', { year }))}`,
    ...entries
      .flatMap((entry) => eventsOf(entry, language))
      .flatMap(({ id, type, from, to, title }) => [
        'BEGIN:VEVENT',
        `UID:${id}@divit`,
        `DTSTAMP:${stamp}`,
        `DTSTART;${dateValue(from)}`,
        // The end is the first day that the event does not cover.
        `DTEND;${dateValue(shiftDay(to, 1))}`,
        `SUMMARY:${escaped(title)}`,
        `CATEGORIES:${escaped(entryTypeNames.in(language)(type))}`,
        'TRANSP:TRANSPARENT',
        'END:VEVENT',
      ]),
    'END:VCALENDAR',
  ];
  const contents = lines.map(folded).join('');
  return { name: t('file', { year }), mimeType: 'text/calendar', contents };
}
