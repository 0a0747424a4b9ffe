export { OfficialCalendarScreen as default } from '../../../src/features/calendar/admin/OfficialCalendarScreen';
