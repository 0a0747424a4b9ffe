import { classList } from './classList';
import { parentPhones } from './parentPhones';

export const rosterForms = { classList, parentPhones };
