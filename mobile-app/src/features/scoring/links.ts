import type { Assessment } from '@divit/domain/records/kinds/assessments';
import { router } from 'expo-router';
import { openPaper } from '../papers/openPaper';

export const openScoreSheet = ({ id, classId }: Assessment) =>
  openPaper('scoreSheet', { classId, assessmentId: id });

export const openExamFindings = ({ id }: Assessment) =>
  router.push(`/assessment/analysis?id=${id}`);
