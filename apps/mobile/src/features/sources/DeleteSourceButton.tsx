import type { SourceDetail } from "@bookbag/api";
import { IconButton, List, showToast, SwitchRow } from "@bookbag/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { formatCount } from "../../format/text";
import { ActionDialog } from "../../forms/ActionDialog";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { planKeys } from "../../sync";
import { formatSubject } from "./describeSource";
import { deleteCachedSource } from "./sourceCache";
import { sourceKeys } from "./sourceKeys";
import { useCurrentItems } from "./useCurrentItems";

/** Enabled in a read-only household too: erasing a letter never needs a subscription. */
export function DeleteSourceButton({ source, onDeleted }: { source: SourceDetail; onDeleted: () => void }) {
  const api = useApi();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const subject = formatSubject(source.subject);
  const itemCount = useCurrentItems(source).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldDeleteItems, setShouldDeleteItems] = useState(false);

  async function deleteSource(): Promise<void> {
    await api.deleteSource(source.id, shouldDeleteItems);
    deleteCachedSource(files, source.id);
    void queryClient.invalidateQueries({ queryKey: sourceKeys.list });
    void queryClient.invalidateQueries({ queryKey: planKeys.all });
    showToast({ message: "Letter deleted" });
    onDeleted();
  }

  return (
    <>
      <IconButton icon="delete" label="Delete letter" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ActionDialog
          title={subject ? `Delete “${subject}”?` : "Delete this letter?"}
          message="Its text and files go for everyone in your household, and Ask can no longer use it."
          confirmLabel="Delete"
          action={deleteSource}
          onClose={() => setIsConfirming(false)}
        >
          {itemCount > 0 && (
            <List>
              <SwitchRow
                title={`Also remove its ${formatCount(itemCount, "item")}`}
                subtitle={
                  shouldDeleteItems
                    ? "Anything that’s in another letter too will stay"
                    : "Otherwise the plan stays as it is"
                }
                value={shouldDeleteItems}
                onValueChange={setShouldDeleteItems}
              />
            </List>
          )}
        </ActionDialog>
      )}
    </>
  );
}
