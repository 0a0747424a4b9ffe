import type { RosterOrder } from '@divit/domain/rosters/rosterView';
import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { Button, GlyphButton } from '../../components/Button';
import { Pills } from '../../components/Choices';
import { SearchField } from '../../components/fields/SearchField';
import { Row } from '../../components/Layout';
import { Words } from '../../components/Words';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { classStrings } from '../classes/strings';
import { openPaper } from '../papers/openPaper';
import { openImport } from '../rosterImport/openImport';
import { studentStrings } from './strings';

export type RosterFilter = { query: string; order: RosterOrder };

type Props = {
  classId: string;
  count: number;
  filter: RosterFilter;
  onFilter: (filter: RosterFilter) => void;
  onAdd: () => void;
};

export function RosterTools({ classId, count, filter, onFilter, onAdd }: Props) {
  const t = useStrings(studentStrings);
  const print = useStrings(commonStrings)('print');
  const [printing, setPrinting] = useState(false);
  return (
    <>
      <Row wrap>
        <Button grow icon="user-plus" label={t('add')} onPress={onAdd} />
        <Button
          grow
          look="secondary"
          icon="download"
          label={useStrings(classStrings)('import')}
          onPress={() => openImport(classId)}
        />
      </Row>
      <Row>
        <SearchField
          grow
          label={t('search')}
          value={filter.query}
          onChange={(query) => onFilter({ ...filter, query })}
        />
        <GlyphButton
          look="secondary"
          icon="printer"
          label={print}
          onPress={() => setPrinting(true)}
        />
      </Row>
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
      {printing && (
        <ActionDialog
          title={print}
          onClose={() => setPrinting(false)}
          actions={[
            {
              icon: 'list',
              label: t('classList'),
              onPress: () => openPaper('classList', { classId }),
            },
            {
              icon: 'file-text',
              label: t('summaries'),
              onPress: () => openPaper('studentSummary', { classId }),
            },
          ]}
        />
      )}
    </>
  );
}
