import type { CodeProof } from '@divit/domain/account/signIn';
import { Refusal } from '@divit/domain/validation/refusal';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useStrings } from '../../lib/i18n/useStrings';
import { useSession } from '../../providers/session';
import { TermsPreview } from '../privacy/TermsPreview';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { SignInSheet } from './SignInSheet';
import { signInStrings } from './strings';
import { useCodeFlow } from './useCodeFlow';

const isRefusal = (error: unknown, code: string) => error instanceof Refusal && error.code === code;

export function SignInScreen() {
  const t = useStrings(signInStrings);
  const session = useSession();
  const flow = useCodeFlow(session.server, '/auth/code');
  /** A right code for an address that has no account. */
  const [newcomer, setNewcomer] = useState<CodeProof | null>(null);
  const create = useAction((proof: CodeProof) =>
    session.signIn({ ...proof, createAccount: true }).catch((error: unknown) => {
      // The code can run out while she reads the terms. The step before can send another.
      if (isRefusal(error, 'code_expired')) setNewcomer(null);
      throw error;
    }),
  );

  async function signIn(proof: CodeProof) {
    try {
      await session.signIn(proof);
    } catch (error) {
      if (!isRefusal(error, 'account_missing')) throw error;
      setNewcomer(proof);
    }
  }

  if (!flow.challengeId) {
    return (
      <SignInSheet intro={t('addressIntro')}>
        <AddressStep flow={flow} />
      </SignInSheet>
    );
  }
  if (newcomer?.challengeId !== flow.challengeId) {
    return (
      <SignInSheet>
        <CodeStep flow={flow} onCode={signIn} />
      </SignInSheet>
    );
  }
  return (
    <SignInSheet
      footer={
        <Button
          label={t('createAccount')}
          busy={create.busy}
          onPress={() => create.run(newcomer)}
        />
      }
    >
      <Notice text={t('accountMissing', { email: flow.email })} />
      <TermsPreview />
      <Button look="quiet" label={t('otherAddress')} onPress={flow.startOver} />
    </SignInSheet>
  );
}
