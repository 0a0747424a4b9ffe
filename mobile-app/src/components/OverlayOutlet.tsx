import { useSelector } from '@legendapp/state/react';
import { commonStrings } from '../lib/i18n/commonStrings';
import { useStrings } from '../lib/i18n/useStrings';
import { useOverlays } from '../providers/overlays';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Row } from './Layout';
import { Toast } from './Toast';
import { Words } from './Words';

/**
 * Draws the current question and toast, if its layer is the topmost. They must sit inside an
 * open dialog: iOS shows no second modal beside one, and nothing else shows above it.
 */
export function OverlayOutlet({ layer }: { layer?: string }) {
  const t = useStrings(commonStrings);
  const overlays = useOverlays();
  const isTopmost = useSelector(() => overlays.layers.get().at(-1) === layer);
  const question = useSelector(() => overlays.question.get());
  const note = useSelector(() => overlays.note.get());
  if (!isTopmost) return null;

  return (
    <>
      {note && <Toast note={note} />}
      {question && (
        <DialogFrame
          title={question.title}
          onClose={() => question.answer(false)}
          footer={
            <Row wrap>
              <Button
                grow
                look="secondary"
                label={question.cancel ?? t('cancel')}
                onPress={() => question.answer(false)}
              />
              <Button
                grow
                look={question.danger ? 'danger' : 'primary'}
                label={question.action}
                onPress={() => question.answer(true)}
              />
            </Row>
          }
        >
          <Words ink="muted">{question.message}</Words>
        </DialogFrame>
      )}
    </>
  );
}
