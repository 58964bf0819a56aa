import type { ReactNode } from "react";
import { ScrollView, View } from "react-native-css/components";

import { Button } from "../controls/Button";
import { Text } from "../text/Text";
import { Overlay } from "./Overlay";

export interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Names what will be lost or changed. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Further choices or an error, between the message and the buttons. */
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({ cancelLabel = "Cancel", onCancel, ...props }: ConfirmDialogProps) {
  return (
    <Overlay isOpen={props.isOpen} position="center" onClose={onCancel}>
      <View
        role="alertdialog"
        className="mx-xl mb-xxl shrink overflow-hidden rounded-sheet border border-border bg-background"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-lg p-[20px]" keyboardShouldPersistTaps="handled">
          <View className="gap-sm">
            <Text variant="title">{props.title}</Text>
            <Text tone="muted">{props.message}</Text>
          </View>
          {props.children}
          <View className="gap-sm">
            <Button
              label={props.confirmLabel}
              variant={props.isDestructive ? "danger" : "primary"}
              isLoading={props.isLoading}
              onPress={props.onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
