import type { TermsText } from '@divit/domain/account/terms';
import type { Language } from '@divit/domain/i18n/language';
import { html, webPage } from './page';

export function termsPage(language: Language, { title, summary, sections }: TermsText): string {
  const body = sections.map(
    ({ heading, text }) =>
      html`<h2>${heading}</h2>
        <p>${text}</p>`,
  );
  return webPage(
    language,
    title,
    html`<p>${summary}</p>
      ${body}`,
  );
}
