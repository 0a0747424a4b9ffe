import type { Day } from '@divit/domain/dates/days';
import { nextPosition, parallelClasses } from '@divit/domain/homework/assignments';
import type { SchoolClass } from '@divit/domain/records/kinds/classes';
import { homeworkItemFields } from '@divit/domain/records/kinds/homework';
import { useState } from 'react';
import { CheckRow } from '../../components/fields/CheckRow';
import { BoundText } from '../../components/forms/Bound';
import { FormDialog } from '../../components/forms/FormDialog';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useDesk, useServices } from '../../providers/session';
import { homeworkStrings } from './strings';

const titleSchema = homeworkItemFields.pick({ title: true });

export type WeekDialogProps = { schoolClass: SchoolClass; weekStart: Day; onClose: () => void };

export function NewAssignmentDialog({ schoolClass, weekStart, onClose }: WeekDialogProps) {
  const t = useStrings(homeworkStrings);
  const { ledger, save } = useDesk();
  const { newId } = useServices();
  const form = useSchemaForm(titleSchema, { title: '' });
  const others = useRecords((records) => parallelClasses(records, schoolClass));
  const [ticked, setTicked] = useState<Record<string, boolean>>({});

  const add = ({ title }: { title: string }) =>
    save(
      [schoolClass, ...others.filter(({ id }) => ticked[id])].map(({ id: classId }) => {
        const position = nextPosition(ledger.records, classId, weekStart);
        const data = { id: newId(), classId, weekStart, title, position };
        return { kind: 'homework-items', op: 'create', data };
      }),
    );

  return (
    <FormDialog title={t('add')} form={form} onSave={add} onClose={onClose}>
      {(submit) => (
        <>
          <BoundText
            autoFocus
            control={form.control}
            name="title"
            label={t('title')}
            placeholder={t('titleExample')}
            onSubmitEditing={submit}
          />
          {others.map(({ id, name }) => (
            <CheckRow
              key={id}
              label={t('alsoFor', { name })}
              value={ticked[id] ?? false}
              onChange={(value) => setTicked({ ...ticked, [id]: value })}
            />
          ))}
        </>
      )}
    </FormDialog>
  );
}
