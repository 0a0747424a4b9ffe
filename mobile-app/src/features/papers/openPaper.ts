import type { FormName, FormParams } from '@divit/domain/papers/catalogue';
import { router } from 'expo-router';

/** Opens the one screen that previews, prints, shares and e-mails any paper. */
export function openPaper<Name extends FormName>(form: Name, params: FormParams<Name>): void {
  router.push({ pathname: '/paper', params: { form, with: JSON.stringify(params) } });
}
