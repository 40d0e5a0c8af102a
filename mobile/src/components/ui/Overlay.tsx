import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/theme';
import type { OverlayProps } from './overlay-props';

export function Overlay({ label, visible, placement, onClose, children }: OverlayProps): ReactNode {
  const slides = placement === 'flex-end';
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      backdropColor={useColors().scrim}
      backdropOpacity={1}
      useNativeDriverForBackdrop
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, styles.stage, { justifyContent: placement }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 }, stage: { pointerEvents: 'box-none' } });
