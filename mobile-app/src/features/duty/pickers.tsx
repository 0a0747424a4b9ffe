import { postsOf } from '@divit/domain/duty/dutyWeek';
import {
  isSameName,
  knownAdministrators,
  knownLocations,
  knownTeachers,
} from '@divit/domain/duty/names';
import { withName, type DutyPost } from '@divit/domain/duty/posts';
import { locationField, type DutyList } from '@divit/domain/records/kinds/dutyLists';
import { parseOrRefuse } from '@divit/domain/validation/refusal';
import { ChoiceDialog } from '../../components/fields/SelectField';
import { useAction } from '../../hooks/useAction';
import { useOwnProfile, usePaperLanguage } from '../../hooks/useRecords';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { dutyStrings } from './strings';
import { useAmendDutyList, useDutyLists } from './useDutyLists';
import { postName } from './wording';

/** A name at a post, or with an empty `name` the room for one more. */
export type NameSlot = DutyPost & { name: string };

type NameProps = { list: DutyList; slot: NameSlot; onClose: () => void };

export function DutyNamePicker({ list, slot, onClose }: NameProps) {
  const t = useStrings(dutyStrings);
  const amend = useAction(useAmendDutyList(list.id));
  const known = slot.location === null ? knownAdministrators : knownTeachers;

  const choices = known(useDutyLists(), useOwnProfile()).map((name) => {
    const locations = postsOf(list.entries, name, slot.weekday)
      .filter((location) => location !== slot.location)
      .join(', ');
    return { value: name, label: name, hint: locations && t('alreadyAt', { locations }) };
  });

  return (
    <ChoiceDialog
      label={postName(slot, useLanguage())}
      choices={slot.name ? [{ value: '', label: t('noOne') }, ...choices] : choices}
      value={slot.name}
      fromText={String}
      onChange={(name) => void amend.run((held) => withName(held, slot, slot.name, name))}
      onClose={onClose}
    />
  );
}

type LocationProps = {
  taken: readonly string[];
  onPick: (name: string) => unknown;
  onClose: () => void;
};

export function LocationPicker({ taken, onPick, onClose }: LocationProps) {
  const pick = useAction(async (typed: string) => onPick(parseOrRefuse(locationField, typed)));
  const choices = knownLocations(useDutyLists(), usePaperLanguage())
    .filter((name) => !taken.some((location) => isSameName(location, name)))
    .map((name) => ({ value: name, label: name }));
  return (
    <ChoiceDialog
      label={useStrings(dutyStrings)('addLocation')}
      choices={choices}
      value={null}
      fromText={String}
      onChange={pick.run}
      onClose={onClose}
    />
  );
}
