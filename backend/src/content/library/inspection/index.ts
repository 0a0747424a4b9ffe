import { blankExamAnalysis } from './blankExamAnalysis';
import { clubReport } from './clubReport';
import { courseClosing } from './courseClosing';
import { fileCover } from './fileCover';
import { guidanceReport } from './guidanceReport';
import { questionDistribution } from './questionDistribution';

export const inspectionShelf = {
  fileCover,
  blankExamAnalysis,
  questionDistribution,
  guidanceReport,
  clubReport,
  courseClosing,
};
