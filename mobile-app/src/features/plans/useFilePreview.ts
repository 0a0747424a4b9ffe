import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import type { PickedFile } from '../../lib/files/pickedFile';
import { useDesk, useServices } from '../../providers/session';

/** Picks a file and has the server say what it holds, without storing it. */
export function useFilePreview<Preview>(path: string, fields?: Record<string, string>) {
  const { pickFile } = useServices();
  const { server } = useDesk();
  const [picked, setPicked] = useState<{ file: PickedFile; preview: Preview }>();
  const { run, busy } = useAction(async () => {
    const file = await pickFile();
    if (file) setPicked({ file, preview: await server.upload<Preview>(path, file, fields) });
  });
  return { picked, busy, pick: run, clear: () => setPicked(undefined) };
}
