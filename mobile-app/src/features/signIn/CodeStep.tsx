import { codeProofSchema, type CodeProof } from '@divit/domain/account/signIn';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BoundText } from '../../components/forms/Bound';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { signInStrings } from './strings';
import type { CodeFlow } from './useCodeFlow';

const typedCodeSchema = codeProofSchema.pick({ code: true });

type Props = { flow: CodeFlow; onCode: (proof: CodeProof) => Promise<unknown> };

export function CodeStep({ flow: { email, challengeId, askForCode, startOver }, onCode }: Props) {
  const t = useStrings(signInStrings);
  const { toast } = useOverlays();
  const form = useSchemaForm(typedCodeSchema, { code: '' });
  const submission = useSubmit(form, ({ code }) => onCode({ challengeId, code }));
  const resend = useAction(async () => {
    await askForCode(email);
    form.reset();
    toast({ text: t('resent') });
  });

  return (
    <>
      <Words ink="muted">{t('codeIntro', { email })}</Words>
      <BoundText
        control={form.control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
        style={styles.code}
      />
      <SubmitBar {...submission} label={t('proceed')} />
      <Row gap={0} wrap>
        <Button grow look="quiet" label={t('resend')} busy={resend.busy} onPress={resend.run} />
        <Button grow look="quiet" label={t('otherAddress')} onPress={startOver} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 6, textAlign: 'center' } });
