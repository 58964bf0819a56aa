import { ConfirmDialog, IconButton } from "@bookbag/ui";
import { useState } from "react";

export interface DiscardButtonProps {
  title: string;
  message: string;
  isDisabled: boolean;
  onDiscard: () => void;
}

/** A header button that discards a draft after a confirmation. */
export function DiscardButton({ title, message, isDisabled, onDiscard }: DiscardButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="delete" label="Discard" isDisabled={isDisabled} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={title}
        message={message}
        confirmLabel="Yes, discard"
        cancelLabel="Keep"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
