import { blankSeatingPlan } from './blankSeatingPlan';
import { leavePetition } from './leavePetition';
import { parentConsent } from './parentConsent';
import { parentInterview } from './parentInterview';
import { projectChoice } from './projectChoice';
import { studentDuty } from './studentDuty';
import { studentProfile } from './studentProfile';

export const generalShelf = {
  studentProfile,
  parentConsent,
  leavePetition,
  parentInterview,
  projectChoice,
  blankSeatingPlan,
  studentDuty,
};
