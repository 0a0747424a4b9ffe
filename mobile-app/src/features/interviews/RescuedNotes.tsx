import type { interviewFields } from '@divit/domain/records/kinds/interviews';
import { changedFields } from '@divit/domain/records/sameValue';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { Notice } from '../../components/Notice';
import { useDraft } from '../../hooks/useDraft';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useStrings } from '../../lib/i18n/useStrings';
import { useSession } from '../../providers/session';
import { interviewStrings } from './strings';

const typedSchema = z.record(z.string(), z.string().nullable());

type Typed = z.input<typeof interviewFields>;
type Props = {
  name: string;
  opened: Typed;
  form: SchemaForm<Typed, z.output<typeof interviewFields>>;
};

/**
 * A phone may close the app during a call with a parent. What she has typed is kept at each key
 * until she leaves the form herself, and is put back when it next opens.
 */
export function RescuedNotes({ name, opened, form: { subscribe, reset } }: Props) {
  const t = useStrings(interviewStrings);
  const session = useSession();
  const { draft, keep } = useDraft(`interview/${name}`, typedSchema);
  const [found, setFound] = useState(draft);
  if (found === undefined && draft !== undefined) setFound(draft);

  useEffect(() => {
    if (found === undefined) return;
    if (found) reset({ ...opened, ...found.words }, { keepDefaultValues: true });
    const stop = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const typed = changedFields(opened, values);
        keep(Object.keys(typed).length > 0 ? typed : null);
      },
    });
    return () => {
      stop();
      // A session that the server ends closes the form without asking her.
      if (session.desk.get()) keep(null);
    };
  }, [found, opened, subscribe, reset, keep, session]);

  return found ? <Notice icon="rotate-ccw" text={t('rescued')} /> : null;
}
