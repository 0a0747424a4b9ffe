import { groupSummons } from './groupSummons';
import {
  boardMinutes,
  groupMinutesFirst,
  groupMinutesSecond,
  groupMinutesYearEnd,
  parentsMinutes,
} from './minutes';
import { parentsInvitation } from './parentsInvitation';

export const meetingShelf = {
  groupSummons,
  parentsInvitation,
  groupMinutesFirst,
  groupMinutesSecond,
  groupMinutesYearEnd,
  boardMinutes,
  parentsMinutes,
};
