import type { Language } from '@divit/domain/i18n/language';
import { escapeHtml } from '@divit/domain/text/escapeHtml';

export type Markup = { markup: string };

/** A template tag that escapes every string put into it. */
export function html(
  parts: TemplateStringsArray,
  ...values: (string | Markup | Markup[])[]
): Markup {
  const safe = values.map((value) =>
    [value]
      .flat()
      .map((one) => (typeof one === 'string' ? escapeHtml(one) : one.markup))
      .join(''),
  );
  return { markup: String.raw({ raw: parts }, ...safe) };
}

const STYLE = html`<style>
  :root {
    color-scheme: light dark;
  }
  body {
    margin: 0;
    font:
      16px/1.5 system-ui,
      sans-serif;
  }
  header {
    background: #1f3f8f;
    color: #fff;
    font-weight: 700;
  }
  header a {
    color: #f5c13f;
  }
  nav {
    display: flex;
    justify-content: space-between;
  }
  nav,
  main {
    max-width: 34rem;
    margin: auto;
    padding: 1rem 1.5rem;
    overflow-wrap: break-word;
  }
  h1 {
    font-size: 1.5rem;
    margin-top: 0.5rem;
  }
  h2 {
    font-size: 1.1rem;
    margin-bottom: -0.7rem;
  }
  label {
    display: block;
    margin: 1rem 0;
    font-weight: 600;
  }
  input:not([type='checkbox']),
  button,
  [role='alert'] {
    box-sizing: border-box;
    width: 100%;
    padding: 0.7rem;
    border: 1px solid #7c8ba1;
    border-radius: 10px;
    font: inherit;
  }
  button {
    border: 0;
    background: #1d4ed8;
    color: #fff;
    font-weight: 600;
  }
  p[role='alert'],
  button.danger {
    border: 1px solid #fca5a5;
    background: #fee2e2;
    color: #991b1b;
  }
</style>`;

/** A whole web page. It needs no script and loads nothing else. */
export function webPage(language: Language, title: string, content: Markup): string {
  const otherLanguage =
    language === 'tr'
      ? html`<a href="?lang=en" lang="en">English</a>`
      : html`<a href="?lang=tr" lang="tr">Türkçe</a>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Divit</title>
        ${STYLE}
      </head>
      <body>
        <header><nav>Divit ${otherLanguage}</nav></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
