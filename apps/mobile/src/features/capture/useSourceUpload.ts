import { ApiError } from "@bookbag/api";
import { showToast } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { v4 as createUuid } from "uuid";

import { getErrorMessage } from "../../errors/messages";
import { useServices } from "../../services/context";
import type { StoredFile } from "../../services/files";
import { useApi } from "../../session/context";
import { useIsOnline } from "../../sync";
import { sourceKeys } from "../sources/sourceKeys";
import { MAX_UPLOAD_BYTES } from "./limits";

interface SourceContent {
  kind: "photo" | "text";
  text: string;
  files: StoredFile[];
}

export interface SourceUpload {
  start: (content: SourceContent) => void;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
  errorMessage: string | undefined;
}

/** Creates a source, then calls `clearDraft` and shows Sources. After a failure the draft is untouched. */
export function useSourceUpload(clearDraft: () => Promise<void> | void): SourceUpload {
  const api = useApi();
  const { files: fileService } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [isTooLarge, setIsTooLarge] = useState(false);
  // A retry of the same content reuses its id, so that a lost response makes no second source.
  const sourceIds = useRef(new Map<string, string>());

  const upload = useMutation({
    mutationFn: (content: SourceContent) => {
      const contentKey = JSON.stringify(content);
      const sourceId = sourceIds.current.get(contentKey) ?? createUuid();
      sourceIds.current.set(contentKey, sourceId);
      const form = new FormData();
      form.append("id", sourceId);
      form.append("kind", content.kind);
      if (content.text) form.append("text", content.text);
      content.files.forEach((file) => fileService.appendToForm(form, "file", file));
      setProgress(0);
      return api.createSource(form, setProgress);
    },
    onSuccess: async () => {
      void queryClient.invalidateQueries({ queryKey: sourceKeys.all });
      await clearDraft();
    },
  });

  function start(content: SourceContent): void {
    const byteCount = content.files.reduce((total, { path }) => total + fileService.getByteCount(path), 0);
    const exceedsLimit = byteCount > MAX_UPLOAD_BYTES;
    setIsTooLarge(exceedsLimit);
    if (exceedsLimit) return;
    if (!isOnline) {
      showToast({ message: "You’re offline. It’s saved on this phone, ready to send later.", isError: true });
      return;
    }
    // Unlike the callback above, this one does not run once the user has left the screen.
    upload.mutate(content, { onSuccess: () => navigation.navigate("Tabs", { screen: "Sources" }, { pop: true }) });
  }

  const error = isTooLarge ? new ApiError(413, "payload_too_large") : upload.error;
  return {
    start,
    isUploading: upload.isPending,
    progress,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
