export { OwnOutcomesScreen as default } from '../../src/features/plans/OwnOutcomesScreen';
