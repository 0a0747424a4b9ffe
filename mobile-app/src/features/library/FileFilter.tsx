import { LIBRARY_CATEGORIES, type LibraryFilter } from '@divit/domain/library/libraryFile';
import { Pills } from '../../components/Choices';
import { SearchField } from '../../components/fields/SearchField';
import { EmptyCard } from '../../components/States';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { libraryStrings } from './strings';

export const NO_FILTER: LibraryFilter = { category: '', q: '' };

type Props = {
  value: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
  oneCategory?: boolean;
};

export function FileFilter({ value, onChange, oneCategory }: Props) {
  const t = useStrings(libraryStrings);
  const all = { value: NO_FILTER.category, label: useStrings(commonStrings)('all') };
  return (
    <>
      <SearchField
        label={t('search')}
        value={value.q}
        onChange={(q) => onChange({ ...value, q })}
      />
      {!oneCategory && (
        <Pills
          scroll
          label={t('category')}
          choices={[all, ...LIBRARY_CATEGORIES.map((one) => ({ value: one, label: t(one) }))]}
          value={value.category}
          onChange={(category) => onChange({ ...value, category })}
        />
      )}
    </>
  );
}

export function NoFilesMatch({ onReset }: { onReset: () => void }) {
  const t = useStrings(libraryStrings);
  return (
    <EmptyCard
      icon="search"
      title={useStrings(commonStrings)('noMatches')}
      message={t('noMatchesHint')}
      action={{ label: t('showAll'), icon: 'list', onPress: onReset }}
    />
  );
}
