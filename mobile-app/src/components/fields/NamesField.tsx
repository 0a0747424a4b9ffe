import { distinct } from '@divit/domain/lists';
import { nameField } from '@divit/domain/validation/fields';
import { useState } from 'react';
import { TextPrompt } from '../forms/TextPrompt';
import type { FieldProps } from './Field';
import { TagList } from './TagList';

const personName = nameField(100);

type Props = FieldProps & {
  value: readonly string[];
  onChange: (names: string[]) => void;
  addLabel: string;
  nameLabel: string;
};

/** A list of people's names. */
export function NamesField({ nameLabel, ...list }: Props) {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <TagList {...list} nameOf={String} onAdd={() => setAdding(true)} />
      {adding && (
        <TextPrompt
          title={list.addLabel}
          label={nameLabel}
          rule={personName}
          autoCapitalize="words"
          onSave={(name) => list.onChange(distinct([...list.value, name]))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
