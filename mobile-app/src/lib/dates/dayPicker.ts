import type { Day } from '@divit/domain/dates/days';

/** A day picker is open for as long as it is mounted. */
export type DayPickerProps = {
  title: string;
  value: Day;
  latest?: Day;
  onPick: (day: Day) => void;
  onDismiss: () => void;
};
