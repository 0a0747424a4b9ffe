import { annualPlan } from './annualPlan';

export const planForms = { annualPlan };
