import { heightWeight } from './heightWeight';
import { interviewForm } from './interviewForm';
import { studentSummary } from './studentSummary';

export const pupilForms = { heightWeight, interviewForm, studentSummary };
