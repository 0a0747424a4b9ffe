import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { title: string; onClose: () => unknown; children: ReactNode };

/**
 * On iOS a Modal is a presented view controller. One that opens as another closes may never show,
 * and two that close together can leave an empty one that takes every touch. This is a plain view.
 */
function OverlayWindow({ onClose, children }: Props) {
  // The dialog cannot make way for a keyboard that was up before it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalWindow({ title, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Lifts a dialog above everything else. Android's back button and VoiceOver's escape close it. */
export const DialogWindow = Platform.OS === 'ios' ? OverlayWindow : ModalWindow;
