import { randomUUID } from 'node:crypto';
import { outcomeSchema } from '@divit/domain/outcomes/outcome';

export const TEST_COURSE = { subject: 'Matematik', grade: 7 };

/**
 * `count` outcomes in six units over 36 weeks. Give them to `paperSource({ outcomes })`,
 * to the memory server's `keepOutcomes`, or to `importOutcomes`.
 */
export function makeOutcomes(count, course = TEST_COURSE) {
  return Array.from({ length: count }, (_, at) => {
    const unit = Math.floor((at * 6) / count) + 1;
    return outcomeSchema.parse({
      ...course,
      id: randomUUID(),
      unit: `${unit}. Ünite: Sayılar ve Şekiller`,
      week: Math.floor((at * 36) / count) + 1,
      code: `K.${course.grade}.${unit}.${at + 1}`,
      text: `Günlük yaşamdan seçilen ${at + 1}. durumu inceleyip çözümünü gerekçesiyle açıklayabilme`,
    });
  });
}

export function outcomesCsv(outcomes) {
  const columns = ['subject', 'grade', 'unit', 'topic', 'week', 'hours', 'code', 'text'];
  const cell = (value) => `"${String(value ?? '').replaceAll('"', '""')}"`;
  const rows = outcomes.map((outcome) => {
    const week = [outcome.week, outcome.weekEnd].filter(Boolean).join('-');
    return columns.map((name) => cell({ ...outcome, week }[name]));
  });
  return [columns, ...rows].map((row) => row.join(',')).join('\n');
}

/** Imports outcomes, or that many made-up ones, as an administrator of either server. */
export async function importOutcomes(server, outcomes = 36, course = TEST_COURSE) {
  const given = typeof outcomes === 'number' ? makeOutcomes(outcomes, course) : outcomes;
  const admin = await server.admin();
  const { error } = await admin.upload('/admin/outcomes/import', 'k.csv', outcomesCsv(given));
  if (error) throw new Error(`The outcomes were refused: ${JSON.stringify(error)}`);
  return given;
}
