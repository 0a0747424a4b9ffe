import type { FileLabels, LibraryFilter, ShelvedFile } from '@divit/domain/library/libraryFile';
import { changedFields } from '@divit/domain/records/sameValue';
import { usePagedQuery } from '../../hooks/useServerQuery';
import { useSettled } from '../../hooks/useSettled';
import type { PickedFile } from '../../lib/files/pickedFile';
import { useDesk } from '../../providers/session';
import { LIBRARY_PATH } from './useLibraryFiles';

const ADMIN_PATH = `/admin${LIBRARY_PATH}`;

/** The id is made when the file is picked, so that trying again after a lost answer adds no copy. */
export type PendingUpload = { id: string; file: PickedFile };

export function useLibraryAdmin({ category, q }: LibraryFilter) {
  const { server, reads } = useDesk();
  const read = usePagedQuery<ShelvedFile>(ADMIN_PATH, { query: { category, q: useSettled(q) } });
  const refresh = () =>
    Promise.all(
      [ADMIN_PATH, LIBRARY_PATH].map((path) => reads.invalidateQueries({ queryKey: [path] })),
    );

  return {
    read,
    upload({ id, file }: PendingUpload, { tags, tagsEn, ...labels }: FileLabels) {
      const fields = { ...labels, id, tags: tags.join(), tagsEn: tagsEn.join() };
      return server.upload(ADMIN_PATH, file, fields).then(refresh);
    },
    relabel: (file: ShelvedFile, labels: FileLabels) =>
      server.send('PATCH', `${ADMIN_PATH}/${file.id}`, changedFields(file, labels)).then(refresh),
    remove: ({ id }: ShelvedFile) => server.send('DELETE', `${ADMIN_PATH}/${id}`).then(refresh),
  };
}
