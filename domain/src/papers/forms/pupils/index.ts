import { heightWeight } from './heightWeight';
import { interviewForm } from './interviewForm';

export const pupilForms = { heightWeight, interviewForm };
