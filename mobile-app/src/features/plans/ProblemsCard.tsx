import type { ProblemList } from '@divit/domain/outcomes/reading/problems';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { outcomeEntryStrings } from './outcomeStrings';

/** Each row that keeps outcomes from being taken. Nothing when there is none. */
export function ProblemsCard({ list: { problems, problemCount } }: { list: ProblemList }) {
  const t = useStrings(outcomeEntryStrings);
  if (problemCount === 0) return null;
  const count = problemCount - problems.length;
  const sentences = count > 0 ? [...problems, t('moreProblems', { count })] : problems;
  return (
    <Card tone="danger">
      <Row accessible role="alert">
        <Glyph name="alert-circle" ink="danger" />
        <Words type="cardTitle" ink="danger">
          {t('problems', { count: problemCount })}
        </Words>
      </Row>
      {sentences.map((sentence) => (
        <Words key={sentence} type="small" ink="danger" selectable>
          {sentence}
        </Words>
      ))}
    </Card>
  );
}
