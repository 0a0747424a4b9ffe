import type { OutcomeFields } from '../outcomes/outcome';

const OLDER_WORDING = /[aeıiuü]r\.?$/;

/**
 * Curricula before the Maarif model speak of "kazanım" and word one as "… açıklar.", where the
 * newer ones have "öğrenme çıktısı", "… açıklayabilme" and process components.
 */
export function followsOlderCurriculum(outcomes: readonly OutcomeFields[]): boolean {
  const older = outcomes.filter(
    ({ text, processComponents }) => !processComponents && OLDER_WORDING.test(firstLineOf(text)),
  );
  return older.length > outcomes.length / 2;
}

function firstLineOf(text: string): string {
  return text.split('\n', 1).join('');
}
