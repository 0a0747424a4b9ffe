import type { ImportPreview } from '@divit/domain/outcomes/importing';
import type { Outcome, OutcomeFields } from '@divit/domain/outcomes/outcome';
import { changedFields } from '@divit/domain/records/sameValue';
import type { Course } from '@divit/domain/validation/fields';
import type { PickedFile } from '../../lib/files/pickedFile';
import { useDesk } from '../../providers/session';

const PATH = '/admin/outcomes';

/** An administrator's changes. Each resolves once the lists on screen show it. */
export function useOutcomeWrites() {
  const { server, reads } = useDesk();

  async function shown<Answer>(write: Promise<Answer>): Promise<Answer> {
    const answer = await write;
    await Promise.all(
      ['/outcomes', '/outcomes/courses'].map((path) =>
        reads.invalidateQueries({ queryKey: [path] }),
      ),
    );
    return answer;
  }

  return {
    add: (outcome: Outcome) => shown(server.send('POST', PATH, outcome)),
    amend: (opened: Outcome, fields: OutcomeFields) =>
      shown(server.send('PATCH', `${PATH}/${opened.id}`, changedFields(opened, fields))),
    remove: ({ id }: Outcome) => shown(server.send('DELETE', `${PATH}/${id}`)),
    removeCourse: (course: Course) => shown(server.send('DELETE', PATH, course)),
    importFile: (file: PickedFile) =>
      shown(server.upload<Pick<ImportPreview, 'courses'>>(`${PATH}/import`, file)),
  };
}
