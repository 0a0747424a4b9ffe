import { useState } from 'react';
import { ActionDialog } from '../../components/ActionMenu';
import { SectionBar } from '../../components/SectionBar';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { classStrings } from '../classes/strings';
import { openPaper } from '../papers/openPaper';
import { openImport } from '../rosterImport/openImport';
import { studentStrings } from './strings';

export function RosterBar({ classId, onAdd }: { classId: string; onAdd: () => void }) {
  const t = useStrings(studentStrings);
  const print = useStrings(commonStrings)('print');
  const importList = useStrings(classStrings)('import');
  const [printing, setPrinting] = useState(false);
  return (
    <>
      <SectionBar
        main={{ icon: 'user-plus', label: t('add'), onPress: onAdd }}
        others={[
          { icon: 'download', label: importList, onPress: () => openImport(classId) },
          { icon: 'printer', label: print, onPress: () => setPrinting(true) },
        ]}
      />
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
