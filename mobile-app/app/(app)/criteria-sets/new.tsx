export { NewCriteriaSetScreen as default } from '../../../src/features/criteria/NewCriteriaSetScreen';
