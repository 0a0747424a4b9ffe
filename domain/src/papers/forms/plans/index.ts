import { annualPlan } from './annualPlan';
import { lessonPlan } from './lessonPlan';

export const planForms = { annualPlan, lessonPlan };
