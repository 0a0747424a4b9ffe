import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { label?: string; submit: () => void; busy: boolean; failure?: string };

export function SubmitBar({ label, submit, busy, failure }: Props) {
  const t = useStrings(commonStrings);
  return (
    <>
      {!!failure && <Notice slim tone="danger" text={failure} />}
      <Button label={label ?? t('save')} busy={busy} onPress={submit} />
    </>
  );
}
