export { ScoringScreen as default } from '../../../src/features/scoring/ScoringScreen';
