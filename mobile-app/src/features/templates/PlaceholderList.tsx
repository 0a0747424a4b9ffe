import { braced, PLACEHOLDER_NAMES } from '@divit/domain/content/placeholders';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { placeholderStrings } from './strings';

export function PlaceholderList() {
  const t = useStrings(placeholderStrings);
  return (
    <Card>
      <Words type="cardTitle" role="heading" aria-level={2}>
        {t('title')}
      </Words>
      <Words type="small" ink="muted">
        {t('hint')}
      </Words>
      <Column gap={4}>
        {PLACEHOLDER_NAMES.map((name) => (
          <Row key={name} spread wrap>
            <Words type="label" ink="action" selectable>
              {braced(name)}
            </Words>
            <Words type="small">{t(name)}</Words>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
