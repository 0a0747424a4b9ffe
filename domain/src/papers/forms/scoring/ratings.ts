import { countFrom } from '../../../lists';

export const RATINGS = ['developing', 'fair', 'good', 'veryGood'] as const;

/** A rating of 1 to 4 scales to that many quarters of a criterion's points. This is the nearest. */
export function ratingOf(points: number, maxScore: number): number {
  return Math.max(1, Math.round((RATINGS.length * points) / maxScore));
}

/** The points that each rating covers, such as 7–8. A very small criterion leaves some with none. */
export function ratingRanges(maxScore: number): string[] {
  return RATINGS.map((_, at) => {
    const covered = countFrom(0, maxScore).filter(
      (points) => ratingOf(points, maxScore) === at + 1,
    );
    return covered.length > 1 ? `${covered[0]}–${covered.at(-1)}` : covered.join('');
  });
}
