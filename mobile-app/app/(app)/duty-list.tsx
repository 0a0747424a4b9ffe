export { DutyWeekScreen as default } from '../../src/features/duty/DutyWeekScreen';
