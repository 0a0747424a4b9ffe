import type { Language } from '../i18n/language';
import { defineStrings } from '../i18n/strings';
import type { Criterion } from '../records/kinds/criteriaSets';
import type { BandCount, ExamFindings, Success } from './analysis';

/** What the screen and the signed form both say about an exam. */
export const examStrings = defineStrings('examWording', {
  en: {
    excellent: 'Excellent',
    good: 'Good',
    fair: 'Fair',
    pass: 'Pass',
    fail: 'Fail',
    successful: 'Successful',
    unsuccessful: 'Unsuccessful',
    question: 'Question {{label}}',
    questionRule:
      'A question’s success is the share of sitters who earned at least half of its points.',
    outcomeRule:
      'An outcome’s success is the share of sitters who earned at least half of the points of its questions together. Outcomes under 50% are taught again.',
    reteach:
      'These outcomes will be taught again within two weeks, with different examples and activities.',
    recheck: 'A short follow-up quiz will then show whether the gaps have closed.',
    review: 'The questions will be solved in class, with attention to the common mistakes.',
    support:
      'Students who scored under {{passMark}} will be given practice suited to their gaps, and their parents will be informed.',
    enrich: 'Students who have reached the outcomes will be given enrichment work.',
  },
  tr: {
    excellent: 'Pekiyi',
    good: 'İyi',
    fair: 'Orta',
    pass: 'Geçer',
    fail: 'Geçmez',
    successful: 'Başarılı',
    unsuccessful: 'Başarısız',
    question: 'Soru {{label}}',
    questionRule:
      'Bir sorunun başarı yüzdesi, sınava girenlerden o sorunun puanının en az yarısını alanların oranıdır.',
    outcomeRule:
      'Bir kazanımın başarı yüzdesi, sınava girenlerden o kazanıma ait soruların toplam puanının en az yarısını alanların oranıdır. %50’nin altında kalan kazanımlar yeniden işlenir.',
    reteach: 'Bu kazanımlar iki hafta içinde farklı örnek ve etkinliklerle yeniden işlenecektir.',
    recheck:
      'Ardından kısa bir izleme çalışmasıyla eksiklerin giderilip giderilmediğine bakılacaktır.',
    review: 'Sınav soruları sınıfta çözülecek, sık yapılan hatalar üzerinde durulacaktır.',
    support:
      '{{passMark}} puanın altında kalan öğrencilere eksiklerine uygun çalışmalar verilecek, velileri bilgilendirilecektir.',
    enrich: 'Kazanımlara ulaşan öğrencilere zenginleştirme çalışmaları verilecektir.',
  },
});

/** Pekiyi (85–100) */
export function bandName({ band, from, to }: BandCount, language: Language): string {
  const range = `${from}–${to}`;
  return band ? `${examStrings.in(language)(band)} (${range})` : range;
}

/** A question is usually labelled by its number alone, such as 3 or 4b, which reads as Soru 3. */
export function questionName({ label }: Pick<Criterion, 'label'>, language: Language): string {
  return /^\d\S*$/.test(label) ? examStrings.in(language)('question', { label }) : label;
}

export function questionNames({ questions }: Success, language: Language): string {
  return questions.map((question) => questionName(question, language)).join(', ');
}

/** What the form proposes until the teacher writes measures of her own. */
function usualMeasures(findings: ExamFindings, language: Language): string[] {
  if (findings.passPercent === null) return [];
  const t = examStrings.in(language);
  return [
    ...(findings.reteach.length > 0 ? [t('reteach'), t('recheck')] : []),
    t('review'),
    ...(findings.passPercent < 100 ? [t('support', { passMark: findings.passMark })] : []),
    ...(findings.passPercent > 0 ? [t('enrich')] : []),
  ];
}

/** Her own measures, one to a line, or else those that the findings call for. */
export function measuresFor(written: string, findings: ExamFindings, language: Language): string[] {
  const own = written.split('\n').flatMap((line) => line.trim() || []);
  return own.length > 0 ? own : usualMeasures(findings, language);
}
