export { InspectionScreen as default } from '../../src/features/inspection/InspectionScreen';
