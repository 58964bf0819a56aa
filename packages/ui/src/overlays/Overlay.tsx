import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { Pressable, View } from "react-native-css/components";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/tokens";

export interface OverlayProps {
  children: ReactNode;
  isOpen: boolean;
  position: "center" | "flex-end";
  onClose: () => void;
}

/** A modal layer that closes on a tap outside, Android's back button and VoiceOver's escape gesture. */
export function Overlay({ children, isOpen, position, onClose }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <View aria-modal className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        <Pressable aria-hidden accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: position, paddingTop: insets.top + spacing.lg }]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: "box-none" } });
