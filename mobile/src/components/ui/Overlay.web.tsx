import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/theme';
import type { OverlayProps } from './overlay-props';

// react-native-modal listens for a hardware back button, which is an error in a browser.
export function Overlay({ label, visible, placement, onClose, children }: OverlayProps): ReactNode {
  const { scrim } = useColors();
  if (!visible) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={[layout.fill, { justifyContent: placement, backgroundColor: scrim }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            event.preventDefault();
            onClose();
          }}
        />
        {children}
      </View>
    </Modal>
  );
}
