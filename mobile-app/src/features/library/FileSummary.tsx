import { showFileSize } from '@divit/domain/library/fileSize';
import type { LibraryFile } from '@divit/domain/library/libraryFile';
import { Column } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { libraryStrings } from './strings';

type Props = {
  file: Pick<LibraryFile, 'title' | 'description' | 'category' | 'extension' | 'sizeBytes'>;
};

/** Meetings · DOCX · 16 KB */
export function FileFacts({ file }: Props) {
  const t = useStrings(libraryStrings);
  const facts = [
    t(file.category),
    file.extension.toUpperCase(),
    showFileSize(file.sizeBytes, useLanguage()),
  ];
  return (
    <Words type="caption" ink="action">
      {facts.filter(Boolean).join(' · ')}
    </Words>
  );
}

export function FileSummary({ file }: Props) {
  return (
    <Column gap={2} grow>
      <Words type="strong">{file.title}</Words>
      {!!file.description && (
        <Words type="small" ink="muted" numberOfLines={2}>
          {file.description}
        </Words>
      )}
      <FileFacts file={file} />
    </Column>
  );
}
