export { CriteriaSetsScreen as default } from '../../../src/features/criteria/CriteriaSetsScreen';
