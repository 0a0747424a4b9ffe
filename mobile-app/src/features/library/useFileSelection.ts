import type { LibraryFile } from '@divit/domain/library/libraryFile';
import { checkFitsOneMail } from '@divit/domain/library/selection';
import { useState } from 'react';
import { useOverlays } from '../../providers/overlays';

/** The files she has ticked, whatever the filter shows. One that would not fit the mail is turned down. */
export function useFileSelection() {
  const { toastError } = useOverlays();
  const [files, setFiles] = useState<readonly LibraryFile[]>([]);
  const has = (file: LibraryFile) => files.some(({ id }) => id === file.id);

  function toggle(file: LibraryFile) {
    const next = has(file) ? files.filter(({ id }) => id !== file.id) : [...files, file];
    try {
      checkFitsOneMail(next);
      setFiles(next);
    } catch (error) {
      toastError(error);
    }
  }
  return { files, has, toggle, clear: () => setFiles([]) };
}

export type FileSelection = ReturnType<typeof useFileSelection>;
