import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import { useDesk, useServices } from '../../providers/session';

export function useExport() {
  const { server, courier } = useDesk();
  const { shareFile } = useServices();
  const name = `divit-${useToday()}.zip`;
  return useAction(async () => {
    // The server makes the export, so it must first have every edit.
    await courier.syncNow();
    if (courier.fault.get()) throw courier.fault.get();
    await shareFile({
      name,
      mimeType: 'application/zip',
      contents: await server.download('/me/export'),
    });
  });
}
