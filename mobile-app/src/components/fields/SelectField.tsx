import { cleanLine, searchFor } from '@divit/domain/text/text';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { Button } from '../Button';
import type { ChoiceProps } from '../Choices';
import { Dialog } from '../Dialog';
import { Words } from '../Words';
import { CheckRow } from './CheckRow';
import { OpenerField, type FieldProps } from './Field';
import { SearchField } from './SearchField';

const SEARCH_FROM = 14;

type Props<Value> = ChoiceProps<Value> & {
  /** Lets her type a value that is not in the list. */
  fromText?: (text: string) => Value;
};

export function ChoiceDialog<Value>({
  label,
  choices,
  value,
  onChange,
  fromText,
  onClose,
}: Props<Value> & { onClose: () => void }) {
  const t = useStrings(commonStrings);
  const [query, setQuery] = useState('');
  const [typed, matches] = [cleanLine(query), searchFor(query)];
  const shown = choices.filter((choice) => matches(`${choice.label} ${choice.hint ?? ''}`));
  const searchable = choices.length >= SEARCH_FROM || !!fromText;
  const isNew = typed !== '' && !shown.some((choice) => choice.label === typed);

  function choose(chosen: Value) {
    onClose();
    onChange(chosen);
  }

  return (
    <Dialog
      title={label}
      scroll={false}
      low
      onClose={onClose}
      footer={
        fromText &&
        isNew && (
          <Button
            look="secondary"
            label={t('useTyped', { text: typed })}
            onPress={() => choose(fromText(typed))}
          />
        )
      }
    >
      {searchable && (
        <SearchField
          label={t(fromText ? 'searchOrType' : 'search')}
          value={query}
          onChange={setQuery}
          onSubmit={() => fromText && isNew && shown.length === 0 && choose(fromText(typed))}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={shown}
        initialNumToRender={SEARCH_FROM}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(choice) => String(choice.value)}
        style={searchable ? styles.steady : styles.fitted}
        ListEmptyComponent={<Words ink="muted">{t('noMatches')}</Words>}
        renderItem={({ item }) => (
          <CheckRow
            radio
            label={item.label}
            hint={item.hint}
            value={item.value === value}
            onChange={() => choose(item.value)}
          />
        )}
      />
    </Dialog>
  );
}

export type SelectFieldProps<Value> = FieldProps & Props<Value>;

export function SelectField<Value extends string | number>({
  choices,
  value,
  onChange,
  fromText,
  ...field
}: SelectFieldProps<Value>) {
  const t = useStrings(commonStrings);
  const [open, setOpen] = useState(false);
  const shown =
    choices.find((choice) => choice.value === value)?.label ??
    (fromText ? String(value ?? '') : '');
  return (
    <>
      <OpenerField
        {...field}
        shown={shown}
        placeholder={t('choose')}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          label={field.label}
          choices={choices}
          value={value}
          onChange={onChange}
          fromText={fromText}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A dialog that shrank with each letter would move the search box under her thumb.
  steady: { height: 360, flexGrow: 0 },
  fitted: { flexGrow: 0 },
});
