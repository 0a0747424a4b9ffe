import type { Language } from '../i18n/language';
import { groupInto } from '../lists';
import type { OutcomeFields } from '../outcomes/outcome';
import type { CoursePlan } from '../records/kinds/coursePlans';
import { cleanLine, foldText } from '../text/text';
import { lessonStrings as strings } from './lessonStrings';
import { taughtIn, wordingsOf, type PlanWeek, type Schedule } from './schedule';

/** The kind of lesson that an outcome's verb calls for, in folded Turkish or in English. */
const APPROACHES = [
  ['solving', /problem(ler)?(i|ini) |cozebil|\bcozer\b|hesapla|\bsolv|calculat/],
  ['inquiring', /\bdeney(?!im)|gozlem|arastir|veri topla|experiment|investigat|observ/],
  ['listening', /dinle(me|di|ye|r\b)|\blisten/],
  ['reading', /\boku(ma|du|ya|r\b)|\bread(ing)?\b/],
  ['speaking', /\bkonus(ma|ab|ur\b)|\b(speak|talk)/],
  ['writing', /\byaz(ma|abil|ar\b|ilar)|\bwrit(e|ing)\b/],
  ['comparing', /karsilastir|siniflandir|ayirt e|compar|classif|distinguish/],
  ['performing', /hareket (beceri|kavram)|\boyun|seslendir|sarki|\bdans|\b(perform|sing|danc)e?\b/],
  [
    'making',
    /tasarla|insa e|\bciz(er|ebil|im)|olustur(ur|abil)|\b(design|create|draw|construct)\b/,
  ],
  [
    'reasoning',
    /yorumla|degerlendir|cikarim|muhakeme|cozumle|sorgula|analy[sz]|evaluat|interpret|justif/,
  ],
] as const;

const APPROACHES_IN_A_WEEK = 2;

function approachesFor(outcomes: readonly OutcomeFields[]) {
  const byApproach = groupInto(outcomes, ({ text }) => {
    const folded = foldText(text);
    return APPROACHES.find(([, verbs]) => verbs.test(folded))?.[0] ?? 'explaining';
  });
  return [...byApproach]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, APPROACHES_IN_A_WEEK)
    .map(([approach]) => approach);
}

function themeOf(week: PlanWeek, language: Language): string {
  const [leading] = [...week.starting, ...week.continuing];
  const name = cleanLine(leading?.topic || leading?.unit || '');
  return strings.in(language)(name ? 'namedTheme' : 'theme', { name });
}

/** What she saved for the course, or else what most teachers use. */
export function teachingHabits({ methods, materials }: CoursePlan, language: Language) {
  const t = strings.in(language);
  return { methods: methods || t('usualMethods'), materials: materials || t('usualMaterials') };
}

/** The week's opening, development and closing, fitted to its outcomes and its place in the unit. */
export function lessonSteps({ weeks }: Schedule, week: PlanWeek, language: Language): string[] {
  const t = strings.in(language);
  const taught = taughtIn(week);
  if (taught.length === 0) return [t('firstMeeting')];

  const theme = themeOf(week, language);
  const earlier = weeks.slice(0, week.number - 1).flatMap(({ starting }) => starting);
  const begun = new Set(wordingsOf(earlier, 'unit'));
  const unit = wordingsOf(week.starting, 'unit').find((name) => !begun.has(name));
  const recall = t(week.starting.length > 0 ? 'newOutcomes' : 'goingOn', { theme });
  const activities = approachesFor(taught).map((approach) => t(approach, { theme }));
  return [
    t('opening', { text: unit ? t('newUnit', { unit }) : recall }),
    t('development', { text: activities.join(' ') }),
    t('closing', { text: t('summary') }),
  ];
}

export function differentiationFor(week: PlanWeek, language: Language): string[] {
  const t = strings.in(language);
  return [t('enrichment', { theme: themeOf(week, language) }), t('support')];
}
