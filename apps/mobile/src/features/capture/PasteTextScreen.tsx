import { BackHeader, Button, Screen, Skeleton, TextField } from "@bookbag/ui";

import type { StackScreenProps } from "../../navigation/types";
import { StatusNotices } from "../../sync";
import { DiscardButton } from "./DiscardButton";
import { UploadFooter } from "./UploadFooter";
import { useTextDraft } from "./useTextDraft";

export function PasteTextScreen({ navigation }: StackScreenProps<"PasteText">) {
  const draft = useTextDraft();
  const { upload, isEmpty } = draft;

  const discardButton = !isEmpty && (
    <DiscardButton
      title="Discard this message?"
      message="What you’ve typed or pasted here will be deleted."
      isDisabled={upload.isUploading}
      onDiscard={() => draft.setText("")}
    />
  );
  return (
    <Screen
      header={<BackHeader title="Paste or type" onBack={() => navigation.goBack()} actions={discardButton} />}
      footer={
        <UploadFooter
          upload={upload}
          label="Add to plan"
          isDisabled={isEmpty || Boolean(draft.error)}
          onPress={draft.send}
        />
      }
    >
      <StatusNotices offlineMessage="Your message stays here until you can send it." />
      {draft.isLoaded ? (
        <TextField
          label="Message"
          placeholder="e.g. Swimming kit on Thursday"
          hint="A message from the class chat, or a few words of your own. We’ll pick out the dates and to-dos."
          error={draft.error}
          multiline
          autoFocus={isEmpty}
          readOnly={upload.isUploading}
          value={draft.text}
          onChangeText={draft.setText}
        />
      ) : (
        <Skeleton rowCounts={[2]} />
      )}
      <Button
        label="Paste"
        icon="paste"
        variant="secondary"
        size="md"
        isDisabled={upload.isUploading}
        onPress={draft.paste}
      />
    </Screen>
  );
}
