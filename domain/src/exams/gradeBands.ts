import { stageOf } from '../papers/schoolStage';
import { foldText } from '../text/text';
import type { Course } from '../validation/fields';

const USUAL_PASS_MARK = 50;
export const TURKISH_PASS_MARK = 70;
const TURKISH = /^(turkce|turkish)( dersi)?$/;

const HIGH_SCHOOL_BANDS = [
  { band: 'excellent', from: 85, to: 100 },
  { band: 'good', from: 70, to: 84 },
  { band: 'fair', from: 60, to: 69 },
  { band: 'pass', from: 50, to: 59 },
  { band: 'fail', from: 0, to: 49 },
] as const;

type BandWord = (typeof HIGH_SCHOOL_BANDS)[number]['band'] | 'successful' | 'unsuccessful';
export type GradeBand = { band: BandWord | null; from: number; to: number };

/**
 * Only high schools have five named grades (Ortaöğretim Kurumları Yönetmeliği, article 44).
 * Since 14 October 2023, article 21 of the primary education regulation has a middle-school student
 * succeed from 50, and in Turkish from 70, and no longer grades any primary class by points.
 */
export function gradingOf({ subject, grade }: Course): { passMark: number; bands: GradeBand[] } {
  const stage = stageOf(grade);
  const passMark =
    stage === 'middle' && TURKISH.test(foldText(subject)) ? TURKISH_PASS_MARK : USUAL_PASS_MARK;

  function wordFor({ band, from }: GradeBand): GradeBand['band'] {
    if (stage === 'middle') return from >= passMark ? 'successful' : 'unsuccessful';
    return stage === 'primary' ? null : band;
  }
  return { passMark, bands: HIGH_SCHOOL_BANDS.map((one) => ({ ...one, band: wordFor(one) })) };
}
