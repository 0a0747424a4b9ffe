import type { PaperTemplate, TemplateKey } from '@divit/domain/content/templates';
import type { Language } from '@divit/domain/i18n/language';
import type { Starters } from '../starters';

/** Leaves room for an administrator to put an item between two others. */
const POSITION_STEP = 10;

/** A sample reports what was discussed, never a result: those are dotted lines for her to fill. */
type SampleItem = Record<Language, { title: string; text: string; decision?: string }> & {
  stage?: PaperTemplate['stage'];
};

export function sampleAgenda(
  key: TemplateKey,
  items: Record<string, SampleItem>,
): Starters<'templates'> {
  return Object.fromEntries(
    Object.entries(items).map(([name, { stage, tr, en }], index) => [
      `${key}.${name}`,
      {
        key,
        stage,
        position: (index + 1) * POSITION_STEP,
        title: { tr: tr.title, en: en.title },
        text: { tr: tr.text, en: en.text },
        decision: { tr: tr.decision ?? '', en: en.decision ?? '' },
      },
    ]),
  );
}
