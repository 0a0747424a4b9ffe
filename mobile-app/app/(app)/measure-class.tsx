export { MeasureClassScreen as default } from '../../src/features/health/MeasureClassScreen';
