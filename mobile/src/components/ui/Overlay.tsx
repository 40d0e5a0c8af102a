import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { useColors } from '../../theme/theme';
import type { OverlayProps } from './overlay-props';
import { useOverlayTurn } from './use-overlay-turn';

export function Overlay({ label, visible, placement, onClose, children }: OverlayProps): ReactNode {
  const slides = placement === 'flex-end';
  // A link or a notification can open another screen, which this must not cover.
  const isWanted = useIsFocused() && visible;
  const turn = useOverlayTurn(isWanted);
  // The library's own measure can leave out Android's bars, which the app is drawn under.
  const { height } = useSafeAreaFrame();

  return (
    <Modal
      isVisible={isWanted && !turn.isWaiting}
      onModalWillShow={turn.begin}
      onModalHide={turn.end}
      aria-label={label}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      backdropColor={useColors().scrim}
      backdropOpacity={1}
      useNativeDriverForBackdrop
      statusBarTranslucent
      deviceHeight={height}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[layout.fill, styles.stage, { justifyContent: placement }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 }, stage: { pointerEvents: 'box-none' } });
