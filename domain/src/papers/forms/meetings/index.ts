import { groupReport } from './groupReport';

export const meetingForms = { groupReport };
