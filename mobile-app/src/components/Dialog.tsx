import { useEffect, useId } from 'react';
import { useOverlays } from '../providers/overlays';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { OverlayOutlet } from './OverlayOutlet';

/** Open for as long as it is mounted. */
export function Dialog(props: DialogProps) {
  const { layers } = useOverlays();
  const layer = useId();
  useEffect(() => {
    layers.set([...layers.get(), layer]);
    return () => layers.set(layers.get().filter((other) => other !== layer));
  }, [layers, layer]);

  return <DialogFrame {...props} above={<OverlayOutlet layer={layer} />} />;
}
