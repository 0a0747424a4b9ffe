import type { ContentItem, ContentKind } from '@divit/domain/content/sharedContent';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { HttpMethod } from '../../lib/api/transport';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useStrings } from '../../lib/i18n/useStrings';
import { useOverlays } from '../../providers/overlays';
import { useDesk } from '../../providers/session';
import { adminStrings } from './strings';

export function useConfirmRemoval(): (name: string) => Promise<boolean> {
  const t = useStrings(adminStrings);
  const action = useStrings(commonStrings)('delete');
  const { confirm } = useOverlays();
  return (name) =>
    confirm({
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      action,
      danger: true,
    });
}

/** An administrator's list of one kind of shared content, and the ways to change it. */
export function useContentAdmin<Kind extends ContentKind>(kind: Kind) {
  const path = `/admin/${kind}`;
  const { server, courier } = useDesk();
  const read = useServerQuery<ContentItem<Kind>[]>(path);

  async function change(method: HttpMethod, target: string, body?: object) {
    await server.send(method, target, body);
    await Promise.all([read.refetch(), courier.syncNow()]);
  }
  return {
    read,
    add: (item: ContentItem<Kind>) => change('POST', path, item),
    amend: (item: ContentItem<Kind>) => change('PATCH', `${path}/${item.id}`, item),
    remove: (id: string) => change('DELETE', `${path}/${id}`),
  };
}
