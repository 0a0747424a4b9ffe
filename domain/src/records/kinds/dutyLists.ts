import { z } from 'zod';
import { distinct } from '../../lists';
import { idField, lineField, mondayField, nameField, wholeField } from '../../validation/fields';
import { badField } from '../../validation/refusal';
import { validationStrings } from '../../validation/strings';
import type { KindDefinition, Stamped } from '../definition';
import { byItem } from '../merge';

const MOST_LOCATIONS = 100;
const MOST_DUTIES = 500;
const MOST_ADMINISTRATOR_DUTIES = 25;
/** A double-shift school keeps a list for each. */
export const DUTY_SHIFTS = ['allDay', 'morning', 'afternoon'] as const;
export type DutyShift = (typeof DUTY_SHIFTS)[number];

const weekdayField = wholeField(1, 5);
export const locationField = nameField(100);

export const dutyListFields = z.object({
  id: idField,
  weekStart: mondayField,
  shift: z.enum(DUTY_SHIFTS).default('allDay'),
  /** Their order, and those that stand empty. An entry may name one that is not here. */
  locations: z.array(locationField).max(MOST_LOCATIONS).default([]),
  entries: z
    .array(z.object({ day: weekdayField, location: locationField, teacher: nameField(100) }))
    .max(MOST_DUTIES)
    .default([]),
  administrators: z
    .array(z.object({ day: weekdayField, name: nameField(100) }))
    .max(MOST_ADMINISTRATOR_DUTIES)
    .default([]),
  /** Signs the printed list. */
  vicePrincipal: lineField(100).default(''),
});
export type DutyList = Stamped<z.output<typeof dutyListFields>>;
export type Duty = DutyList['entries'][number];

export function locationsOf({ locations, entries }: Pick<DutyList, 'locations' | 'entries'>) {
  return distinct([...locations, ...entries.map(({ location }) => location)]);
}

export const dutyListKind: KindDefinition<typeof dutyListFields, DutyList> = {
  fields: dutyListFields,
  limit: 1000,
  shelf: () => 'duty',
  merge: {
    locations: byItem((location) => location),
    entries: byItem(({ day, location, teacher }) => [day, location, teacher].join('\n')),
    administrators: byItem(({ day, name }) => [day, name].join('\n')),
  },
  settle(draft) {
    if (locationsOf(draft).length > MOST_LOCATIONS) {
      const limit = MOST_LOCATIONS;
      throw badField('locations', validationStrings.phrase('listTooBig', { limit }));
    }
    return draft;
  },
};
