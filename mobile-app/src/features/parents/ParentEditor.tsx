import type { Pupil } from '@divit/domain/records/kinds/students';
import { FormProvider } from 'react-hook-form';
import { Button, GlyphButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { PupilLine } from '../../components/PupilLine';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { themedStyles } from '../../theme/theme';
import { ParentInputs } from './ParentInputs';
import { parentStrings } from './strings';
import type { ParentEditing } from './useParentEditing';

type Props = { pupil: Pupil; next?: Pupil; editing: ParentEditing };

export function ParentEditor({ pupil, next, editing: { form, finish, discard } }: Props) {
  const t = useStrings(parentStrings);
  const common = useStrings(commonStrings);
  return (
    <Card style={useStyles().open}>
      <PupilLine pupil={pupil}>
        <GlyphButton icon="x" label={common('cancel')} onPress={discard} />
      </PupilLine>
      <FormProvider {...form}>
        <ParentInputs onSubmit={() => finish(next)} />
      </FormProvider>
      <Row wrap>
        <Button grow label={common('save')} onPress={finish} />
        {next && (
          <Button
            grow
            look="secondary"
            icon="arrow-down"
            label={t('next')}
            onPress={() => finish(next)}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({ open: { borderColor: palette.action } }));
