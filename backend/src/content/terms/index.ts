import type { Terms, TermsText } from '@divit/domain/account/terms';
import type { Language } from '@divit/domain/i18n/language';
import type { Strings } from '@divit/domain/i18n/strings';
import type { Settings } from '../../config/settings';
import { RULE_SECTIONS, ruleStrings } from './forumRules';
import { PRIVACY_SECTIONS, privacyStrings } from './privacyNotice';

export const DELETION_PAGE = '/delete-account';

type Operator = Pick<Settings, 'PUBLIC_URL' | 'MAIL_FROM' | 'OPERATOR_NAME' | 'OPERATOR_EMAIL'>;

export function termsOf(settings: Operator, language: Language): Terms {
  const values = {
    operator: settings.OPERATOR_NAME ?? new URL(settings.PUBLIC_URL).host,
    contact: settings.OPERATOR_EMAIL ?? settings.MAIL_FROM.replace(/^.*<|>$/g, ''),
    deletionUrl: settings.PUBLIC_URL.replace(/\/$/, '') + DELETION_PAGE,
  };

  function worded<Section extends string>(
    sections: readonly Section[],
    strings: NoInfer<Strings<'title' | 'summary' | Section | `${Section}Text`>>,
  ): TermsText {
    const t = strings.in(language);
    return {
      title: t('title'),
      summary: t('summary', values),
      sections: sections.map((section) => ({
        heading: t(section),
        text: t(`${section}Text`, values),
      })),
    };
  }
  return {
    privacy: worded(PRIVACY_SECTIONS, privacyStrings),
    rules: worded(RULE_SECTIONS, ruleStrings),
  };
}
