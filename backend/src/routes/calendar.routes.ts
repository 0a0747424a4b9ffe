import { listCalendar, setUpSchoolYear } from '../controllers/calendar.controller';
import { adminRoute, teacherRoute } from './route';

export const calendarRoutes = [
  teacherRoute('get', '/calendar', 'List the official entries together with her own', listCalendar),
  adminRoute(
    'post',
    '/admin/calendar-years',
    'Add a school year’s terms, holidays and commemorative days',
    setUpSchoolYear,
  ),
];
