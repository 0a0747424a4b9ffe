export { AnnualPlanScreen as default } from '../../src/features/plans/AnnualPlanScreen';
