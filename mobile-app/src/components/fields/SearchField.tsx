import { StyleSheet, TextInput } from 'react-native';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { TOUCH, usePalette } from '../../theme/theme';
import { GlyphButton } from '../Button';
import { Glyph } from '../Glyph';
import { Row } from '../Layout';
import { LARGEST_TEXT_SCALE } from '../Words';
import { useInputStyles } from './Field';
import { useFocusRing } from './useFocusRing';

const LONGEST_SEARCH = 100;

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  grow?: boolean;
};

export function SearchField({ label, value, onChange, onSubmit, grow }: Props) {
  const input = useInputStyles();
  const { ring, handlers } = useFocusRing();
  const t = useStrings(commonStrings);
  return (
    <Row grow={grow} style={[input.box, styles.box, ring]}>
      <Glyph name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().placeholder}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        maxLength={LONGEST_SEARCH}
        autoCorrect={false}
        enterKeyHint="search"
        {...handlers}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[input.text, styles.text]}
      />
      {value !== '' && <GlyphButton icon="x" label={t('clear')} onPress={() => onChange('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0, paddingRight: 0 },
  // The ring goes round the whole box, icons included.
  text: { flex: 1, minWidth: 0, minHeight: TOUCH, outlineStyle: 'solid', outlineWidth: 0 },
});
