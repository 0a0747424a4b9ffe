export { GrowthScreen as default } from '../../src/features/health/GrowthScreen';
