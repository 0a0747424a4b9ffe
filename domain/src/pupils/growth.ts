import type { Language } from '../i18n/language';
import type { Measurement } from '../records/kinds/measurements';
import type { RecordReader } from '../records/recordSet';
import { showFixed } from '../text/numbers';
import { oldestFirst } from './byDate';

export type BodySize = Pick<Measurement, 'heightCm' | 'weightKg'>;

/** Only ever a number: the adult bands of BMI are wrong for children. */
export function bmiOf({ heightCm, weightKg }: BodySize): number {
  return weightKg / (heightCm / 100) ** 2;
}

export function showBmi(size: BodySize, language: Language): string {
  return showFixed(bmiOf(size), 1, language);
}

export function measurementsOf(records: RecordReader, studentId: string): Measurement[] {
  return oldestFirst(records.under('measurements', studentId));
}
