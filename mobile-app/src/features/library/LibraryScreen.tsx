import {
  libraryFilterSchema,
  type LibraryCategory,
  type LibraryFile,
} from '@divit/domain/library/libraryFile';
import { FILES_PER_REQUEST } from '@divit/domain/requests/request';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { LongList } from '../../components/LongList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyCard, WhenRead } from '../../components/States';
import { useStrings } from '../../lib/i18n/useStrings';
import { FileDetailsDialog } from './FileDetailsDialog';
import { FileFilter, NO_FILTER, NoFilesMatch } from './FileFilter';
import { FileRow } from './FileRow';
import { SendSelectedBar } from './SendSelectedBar';
import { libraryStrings } from './strings';
import { useFileSelection } from './useFileSelection';
import { KEPT_FILES, useLibraryFiles } from './useLibraryFiles';

function ShelfScreen({ title, only }: { title: 'title' | 'plansTitle'; only?: LibraryCategory }) {
  const t = useStrings(libraryStrings);
  const linked = libraryFilterSchema.safeParse(useLocalSearchParams()).data;
  const [filter, setFilter] = useState(linked ?? NO_FILTER);
  const [detailed, setDetailed] = useState<LibraryFile>();
  const selection = useFileSelection();
  const read = useLibraryFiles({ ...filter, category: only ?? filter.category });

  const empty =
    filter.q || filter.category ? (
      <NoFilesMatch onReset={() => setFilter(NO_FILTER)} />
    ) : (
      <EmptyCard
        icon="folder"
        title={t('empty')}
        message={t('emptyHint')}
        action={{ label: t('refresh'), icon: 'refresh-cw', onPress: read.refetch }}
      />
    );

  return (
    <Screen
      scroll={false}
      title={t(title)}
      subtitle={t('subtitle', { limit: FILES_PER_REQUEST })}
      offlineText={t('offline')}
      footer={<SendSelectedBar selection={selection} />}
    >
      <FileFilter value={filter} onChange={setFilter} oneCategory={!!only} />
      <WhenRead read={read}>
        {(files) => (
          <LongList
            key={filter.category}
            items={files}
            keyOf={({ id }) => id}
            header={
              read.partial && <Notice tone="neutral" text={t('partial', { count: KEPT_FILES })} />
            }
            empty={empty}
            onEndReached={read.loadMore}
            row={(file) => (
              <FileRow file={file} selection={selection} onDetails={() => setDetailed(file)} />
            )}
          />
        )}
      </WhenRead>
      {detailed && (
        <FileDetailsDialog
          file={detailed}
          selection={selection}
          onClose={() => setDetailed(undefined)}
        />
      )}
    </Screen>
  );
}

export const FileLibraryScreen = () => <ShelfScreen title="title" />;
export const AdditionalPlansScreen = () => <ShelfScreen title="plansTitle" only="additionalPlan" />;
