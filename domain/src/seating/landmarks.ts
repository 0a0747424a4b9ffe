import { defineStrings } from '../i18n/strings';
import type { RoomSide } from '../records/kinds/seatingPlans';

export const landmarkStrings = defineStrings('roomLandmarks', {
  en: { board: 'BOARD', teacherDesk: "Teacher's Desk", door: 'DOOR', window: 'WINDOW' },
  tr: { board: 'YAZI TAHTASI', teacherDesk: 'Öğretmen Masası', door: 'KAPI', window: 'PENCERE' },
});

/** Puts what is listed from the windows to the door in order from left to right. */
export function fromTheLeft<Item>(doorSide: RoomSide, fromWindows: readonly Item[]): Item[] {
  return doorSide === 'right' ? [...fromWindows] : [...fromWindows].reverse();
}
