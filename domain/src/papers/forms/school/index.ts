import { dutyList } from './dutyList';

export const schoolForms = { dutyList };
