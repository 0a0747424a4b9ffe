export { CriteriaSetScreen as default } from '../../../src/features/criteria/CriteriaSetScreen';
