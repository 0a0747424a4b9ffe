import { defineStrings } from '@divit/domain/i18n/strings';
import type { AssessmentKind } from '@divit/domain/records/kinds/assessments';
import type { GlyphName } from '../../components/Glyph';
import { useStrings } from '../../lib/i18n/useStrings';

const GLYPHS: Record<AssessmentKind, GlyphName> = {
  performance: 'award',
  project: 'layers',
  exam: 'edit-3',
};

const strings = defineStrings('assessmentKinds', {
  en: { performance: 'Performance', project: 'Project', exam: 'Exam' },
  tr: { performance: 'Performans', project: 'Proje', exam: 'Sınav' },
});

/** Gives a kind's name and icon, in the shape of a choice. */
export function useKindChoice() {
  const t = useStrings(strings);
  return <Kind extends AssessmentKind>(value: Kind) => ({
    value,
    label: t(value),
    icon: GLYPHS[value],
  });
}
