import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { RADIUS, themedStyles } from '../../theme/theme';
import { Button } from '../Button';
import { Glyph } from '../Glyph';
import { Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { Field, type FieldProps } from './Field';

type Props<Item> = FieldProps & {
  value: readonly Item[];
  onChange: (items: Item[]) => void;
  nameOf: (item: Item) => string;
  addLabel: string;
  onAdd: () => void;
};

/** A short list shown as tags, each removed by a tap. */
export function TagList<Item>({ value, onChange, nameOf, addLabel, onAdd, ...field }: Props<Item>) {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  return (
    <Field {...field}>
      <Row wrap>
        {value.map(nameOf).map((name, at) => (
          <Tappable
            key={at}
            label={t('removeNamed', { name })}
            onPress={() => onChange(value.filter((_, other) => other !== at))}
            style={styles.tag}
          >
            <Words type="small" ink="onActionTint">
              {name}
            </Words>
            <Glyph name="x" ink="onActionTint" size={15} />
          </Tappable>
        ))}
        <Button look="secondary" icon="plus" label={addLabel} onPress={onAdd} />
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: palette.actionTint,
  },
}));
