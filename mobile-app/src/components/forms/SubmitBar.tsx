import type { ReactNode } from 'react';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';

type Props = {
  label?: string;
  submit: () => void;
  busy: boolean;
  failure?: string;
  /** A second button. */ beside?: ReactNode;
};

export function SubmitBar({ label, submit, busy, failure, beside }: Props) {
  const t = useStrings(commonStrings);
  return (
    <>
      {!!failure && <Notice slim tone="danger" text={failure} />}
      <Row wrap>
        {beside}
        <Button grow label={label ?? t('save')} busy={busy} onPress={submit} />
      </Row>
    </>
  );
}
