import type { Paper } from '@divit/domain/papers/paper';
import type { NewRequest } from '@divit/domain/requests/request';
import { Refusal } from '@divit/domain/validation/refusal';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorCard } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { printJobOf } from '../../lib/printing/printing';
import { useServices } from '../../providers/session';
import { RequestProgress } from '../requests/RequestProgress';
import { useSendRequest } from '../requests/useSendRequest';
import { EMAIL_LABELS, paperStrings } from './strings';

const PDF_FAILURE = new Refusal(0, 'pdf_failed', paperStrings.phrase('pdfAdvice'));

type Outlet = 'printPaper' | 'sharePaper';

export function PaperActions({ paper, request }: { paper: Paper; request: NewRequest }) {
  const t = useStrings(paperStrings);
  const common = useStrings(commonStrings);
  const services = useServices();
  const mail = useSendRequest();
  const [last, setLast] = useState<{ outlet: Outlet; failed: boolean }>();

  // One action serves both buttons, because a phone allows only one sheet at a time.
  const output = useAction(async (outlet: Outlet) => {
    setLast({ outlet, failed: false });
    await services[outlet](printJobOf(paper)).catch(() => setLast({ outlet, failed: true }));
  });
  const through = (outlet: Outlet) => ({
    busy: output.busy && last?.outlet === outlet,
    onPress: () => output.run(outlet),
  });

  return (
    <>
      {last?.failed && (
        <ErrorCard
          title={t('pdfFailed')}
          error={PDF_FAILURE}
          onRetry={() => output.run(last.outlet)}
        />
      )}
      <RequestProgress requestId={mail.requestId} />
      <Row wrap>
        <Button
          grow
          look="secondary"
          icon="printer"
          label={common('print')}
          {...through('printPaper')}
        />
        <Button
          grow
          look="secondary"
          icon="share-2"
          label={t('share')}
          {...through('sharePaper')}
        />
        <Button
          grow
          icon="mail"
          label={t(EMAIL_LABELS[request.type] ?? 'email')}
          busy={mail.busy}
          onPress={() => mail.send(request)}
        />
      </Row>
    </>
  );
}
