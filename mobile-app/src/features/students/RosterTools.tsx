import type { RosterOrder } from '@divit/domain/rosters/rosterView';
import { Pills } from '../../components/Choices';
import { SearchField } from '../../components/fields/SearchField';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useStrings } from '../../lib/i18n/useStrings';
import { studentStrings } from './strings';

export type RosterFilter = { query: string; order: RosterOrder };

type Props = {
  count: number;
  filter: RosterFilter;
  onFilter: (filter: RosterFilter) => void;
};

export function RosterTools({ count, filter, onFilter }: Props) {
  const t = useStrings(studentStrings);

  return (
    <>
      <SearchField
        label={t('search')}
        value={filter.query}
        onChange={(query) => onFilter({ ...filter, query })}
      />
      <Row spread wrap>
        <Words type="strong">{t('count', { count })}</Words>
        <Pills<RosterOrder>
          label={t('order')}
          choices={[
            { value: 'number', label: t('byNumber') },
            { value: 'name', label: t('byName') },
          ]}
          value={filter.order}
          onChange={(order) => onFilter({ ...filter, order })}
        />
      </Row>
    </>
  );
}
