import { profileFieldsSchema } from '@divit/domain/account/profile';
import { changedFields } from '@divit/domain/records/sameValue';
import { useState } from 'react';
import type { z } from 'zod';
import { useOwnProfile } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDesk } from '../../providers/session';

const schema = profileFieldsSchema.extend({
  displayName: profileFieldsSchema.shape.displayName.min(1),
});
type Values = z.output<typeof schema>;

export function useProfileForm() {
  const desk = useDesk();
  const [opened] = useState(useOwnProfile());
  const form = useSchemaForm(schema, opened);

  const save = (values: Values) =>
    desk.save({ kind: 'me', op: 'update', data: changedFields(opened, values) });
  return { form, save };
}

export type ProfileControl = ReturnType<typeof useProfileForm>['form']['control'];
