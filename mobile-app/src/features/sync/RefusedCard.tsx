import type { Edit } from '@divit/domain/sync/protocol';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFault } from '../../components/fields/Field';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import type { RefusedChange } from '../../lib/sync/notSaved';
import { useDesk } from '../../providers/session';
import { changeStrings, syncStrings } from './strings';
import { typedText } from './typedText';

export function RefusedCard({
  refused: { id, change, problem, about },
}: {
  refused: RefusedChange;
}) {
  const t = useStrings(syncStrings);
  const kindName = useStrings(changeStrings);
  const { ledger, save } = useDesk();
  const edit = change as Edit | null;
  const text = typedText(edit?.data, useLanguage()).join(' · ');

  const dismiss = useAction(async (resent?: Edit) => {
    if (resent) await save(resent);
    await ledger.notSaved.dismiss([id]);
  });

  return (
    <Card>
      <Words type="strong">
        {[edit ? kindName(edit.kind) : t('unreadable'), ...about].join(' · ')}
      </Words>
      {!!text && <Words selectable>{text}</Words>}
      <FieldFault text={problem.message} />
      <Row wrap>
        {edit && (
          <Button grow look="secondary" label={t('tryAgain')} onPress={() => dismiss.run(edit)} />
        )}
        <Button grow look="quiet" label={t('dismiss')} onPress={() => dismiss.run()} />
      </Row>
    </Card>
  );
}
