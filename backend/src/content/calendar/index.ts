import type { Starters } from '../starters';
import { termsAndHolidays } from './termsAndHolidays';

export const starterCalendar: Starters<'calendar'> = { ...termsAndHolidays };
