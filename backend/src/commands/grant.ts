import { emailField } from '@divit/domain/validation/fields';
import { StartupError } from '../config/startupError';
import { accountByEmail, amendAccount } from '../services/accounts.service';
import { withDatabase } from './withDatabase';

export async function grantCommand(address: string): Promise<string> {
  const { data: email } = emailField.safeParse(address);
  if (!email) throw new StartupError(`“${address}” is not an e-mail address.`);

  return withDatabase(async (db) => {
    const account = await accountByEmail(db, email);
    if (!account) {
      throw new StartupError(`No account has the address ${email}. Create it in the app first.`);
    }
    if (account.isAdmin) return `${email} is already an administrator.`;
    await amendAccount(db, account.id, { isAdmin: true });
    return `${email} is now an administrator.`;
  });
}
