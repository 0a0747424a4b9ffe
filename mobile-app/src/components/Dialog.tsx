import { useEffect, useId } from 'react';
import { useOverlays } from '../providers/overlays';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { OverlayOutlet } from './OverlayOutlet';

/** Open for as long as it is mounted. */
export function Dialog(props: DialogProps) {
  const { layers, note } = useOverlays();
  const layer = useId();
  useEffect(() => {
    // Undo would lie on a tall dialog's Close button.
    if (note.get()?.onUndo) note.set(null);
    layers.set([...layers.get(), layer]);
    return () => layers.set(layers.get().filter((other) => other !== layer));
  }, [layers, note, layer]);

  return <DialogFrame {...props} above={<OverlayOutlet layer={layer} />} />;
}
