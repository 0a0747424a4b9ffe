import { clubPlan } from './clubPlan';
import { communityService } from './communityService';
import { exercisePlan } from './exercisePlan';
import { guidancePlan } from './guidancePlan';
import { individualPlan } from './individualPlan';
import { initialAssessment } from './initialAssessment';
import { supportCourse } from './supportCourse';

export const additionalPlanShelf = {
  guidancePlan,
  clubPlan,
  communityService,
  individualPlan,
  initialAssessment,
  supportCourse,
  exercisePlan,
};
