import type { SourceDetail } from "@bookbag/api";
import { ConfirmDialog, IconButton, List, showToast, SwitchRow, Text } from "@bookbag/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { getErrorMessage } from "../../errors/messages";
import { formatCount } from "../../format/text";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { planKeys } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { deleteCachedSource } from "./sourceCache";
import { sourceKeys } from "./sourceKeys";
import { useCurrentItems } from "./useCurrentItems";

export function DeleteSourceButton({ source, onDeleted }: { source: SourceDetail; onDeleted: () => void }) {
  const api = useApi();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const { isReadOnly } = useHousehold();
  const itemCount = useCurrentItems(source).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldDeleteItems, setShouldDeleteItems] = useState(false);

  const deletion = useMutation({
    mutationFn: () => api.deleteSource(source.id, shouldDeleteItems),
    onSuccess: () => {
      deleteCachedSource(files, source.id);
      void queryClient.invalidateQueries({ queryKey: sourceKeys.list });
      void queryClient.invalidateQueries({ queryKey: planKeys.all });
      showToast({ message: "Letter deleted" });
      setIsConfirming(false);
      onDeleted();
    },
  });

  return (
    <>
      <IconButton icon="delete" label="Delete letter" isDisabled={isReadOnly} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={source.subject ? `Delete “${source.subject}”?` : "Delete this letter?"}
        message="Its text and files go for everyone in your household, and Ask can no longer use it."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => {
          setIsConfirming(false);
          deletion.reset();
        }}
      >
        {itemCount > 0 && (
          <List>
            <SwitchRow
              title={`Also remove its ${formatCount(itemCount, "item")} from the plan`}
              value={shouldDeleteItems}
              onValueChange={setShouldDeleteItems}
            />
          </List>
        )}
        {deletion.error && (
          <Text tone="danger" isAlert>
            {getErrorMessage(deletion.error)}
          </Text>
        )}
      </ConfirmDialog>
    </>
  );
}
