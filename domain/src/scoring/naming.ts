import type { OfficialEntry } from '../content/officialCalendar';
import { compareDays, type Day } from '../dates/days';
import { termHalves } from '../dates/schoolWeeks';
import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import { stageOf } from '../papers/schoolStage';
import type { Assessment, AssessmentKind } from '../records/kinds/assessments';
import type { RecordReader } from '../records/recordSet';
import { compareText } from '../text/text';

const strings = defineStrings('assessmentNames', {
  en: {
    performance: 'Term {{term}} Performance Task {{number}}',
    classwork: 'Term {{term}} Class Participation {{number}}',
    project: 'Term {{term}} Project {{number}}',
    exam: 'Term {{term}} Exam {{number}}',
  },
  tr: {
    performance: '{{term}}. Dönem {{number}}. Performans Çalışması',
    classwork: '{{term}}. Dönem {{number}}. Ders Etkinliklerine Katılım',
    project: '{{term}}. Dönem {{number}}. Proje',
    exam: '{{term}}. Dönem {{number}}. Sınav',
  },
});

type Source = { records: RecordReader; content: { calendar: readonly OfficialEntry[] } };

/** An assessment, or one that is about to be made and has no id yet. */
type Planned = Pick<Assessment, 'classId' | 'kind' | 'date'> & { id?: string };

export function byDateHeld(a: Assessment, b: Assessment): number {
  return compareDays(a.date, b.date) || compareText(a.title, b.title) || compareText(a.id, b.id);
}

/** Its term, and which of its kind it is in that term. */
export function placeInYear({ records, content }: Source, { id, classId, kind, date }: Planned) {
  const { academicYear } = records.need('classes', classId);
  const halves = termHalves(content.calendar, academicYear);
  const termOf = (day: Day) => (day < halves[2].from ? 1 : 2);
  const term = termOf(date);
  const upToItsDay = records
    .under('assessments', classId)
    .filter((one) => one.kind === kind && one.date <= date && termOf(one.date) === term)
    .sort(byDateHeld);
  const at = upToItsDay.findIndex((one) => one.id === id);
  return { term, termSpan: halves[term], number: 1 + (at < 0 ? upToItsDay.length : at) };
}

/** Up to grade 8 the regulation knows no performance task, only taking part in class. */
function officialKind(kind: AssessmentKind, grade: number) {
  const stage = stageOf(grade);
  return kind === 'performance' && (stage === 'primary' || stage === 'middle') ? 'classwork' : kind;
}

/** 1. Dönem 2. Performans Çalışması: how papers name it, and the title suggested for a new one. */
export function officialName(source: Source, planned: Planned, language: Language): string {
  const { grade } = source.records.need('classes', planned.classId);
  const { term, number } = placeInYear(source, planned);
  return strings.in(language)(officialKind(planned.kind, grade), { term, number });
}
