import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BoundText } from '../../components/forms/Bound';
import { Row } from '../../components/Layout';
import { useStrings } from '../../lib/i18n/useStrings';
import { BmiFigure } from './bodySize';
import { healthStrings } from './strings';
import { typedMeasurementSchema, type MeasurementForm } from './useMeasurementForm';

/** Height and weight, with their BMI as they are typed. */
export function SizeFields({ form, onDone }: { form: MeasurementForm; onDone: () => void }) {
  const t = useStrings(healthStrings);
  const { control } = form;
  const size = typedMeasurementSchema.safeParse(useWatch({ control })).data;
  const shared = {
    control,
    grow: true,
    inputMode: 'decimal',
    selectTextOnFocus: true,
    submitBehavior: 'submit',
  } as const;
  return (
    <Row top>
      <BoundText
        {...shared}
        name="heightCm"
        label={t('height')}
        enterKeyHint="next"
        autoFocus
        onSubmitEditing={() => form.setFocus('weightKg')}
      />
      <BoundText
        {...shared}
        name="weightKg"
        label={t('weight')}
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
      <View style={styles.besideInputs}>
        <BmiFigure size={size} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ besideInputs: { paddingTop: 26 } });
