import { examAnalysis } from './examAnalysis';
import { scoreForms } from './scoreForms';
import { scoreSheet } from './scoreSheet';

export const scoringForms = { scoreSheet, scoreForms, examAnalysis };
