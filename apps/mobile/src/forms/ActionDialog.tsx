import { ConfirmDialog, type ConfirmDialogProps } from "@bookbag/ui";
import { useMutation } from "@tanstack/react-query";

import { ErrorNotice } from "../errors/ErrorNotice";

export interface ActionDialogProps extends Pick<
  ConfirmDialogProps,
  "title" | "message" | "confirmLabel" | "cancelLabel" | "isDestructive" | "children"
> {
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms `action`, runs it, and stays open with the reason if it fails. It is open while it is mounted. */
export function ActionDialog({ action, onClose, isDestructive = true, children, ...props }: ActionDialogProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: action, onSuccess: onClose });
  return (
    <ConfirmDialog
      {...props}
      isOpen
      isDestructive={isDestructive}
      isLoading={isPending}
      onConfirm={() => mutate()}
      onCancel={onClose}
    >
      {children}
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
