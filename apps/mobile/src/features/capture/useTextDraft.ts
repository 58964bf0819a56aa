import { showToast } from "@bookbag/ui";

import { useServices } from "../../services/context";
import { draftStore } from "./draftStore";
import { MAX_TEXT_LENGTH } from "./limits";
import { useSourceUpload } from "./useSourceUpload";

export function useTextDraft() {
  const { sharing } = useServices();
  const store = draftStore.useStoreApi();
  const { text, isLoaded } = draftStore.useState();
  // Synchronous, or a controlled input would move its cursor on each keystroke.
  const setText = (nextText: string) => store.setState({ text: nextText });
  const upload = useSourceUpload(() => setText(""));

  async function appendClipboardText(): Promise<void> {
    const pastedText = await sharing.readCopiedText();
    if (pastedText) setText([store.getState().text.trimEnd(), pastedText].filter(Boolean).join("\n\n"));
    else showToast({ message: "Nothing to paste. Copy the message first." });
  }

  return {
    isLoaded,
    text,
    upload,
    setText,
    isEmpty: text.trim() === "",
    error:
      text.length > MAX_TEXT_LENGTH ? "That’s too long to send in one go. Try it in two or more parts." : undefined,
    paste: () => void appendClipboardText(),
    send: () => upload.start({ kind: "text", text: text.trim(), files: [] }),
  };
}
