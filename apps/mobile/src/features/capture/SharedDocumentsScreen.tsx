import { BackHeader, Button, EmptyState, IconButton, IconTile, List, ListRow, Screen, Section } from "@bookbag/ui";

import { formatByteCount } from "../../format/byteCount";
import type { StackScreenProps } from "../../navigation/types";
import { useServices } from "../../services/context";
import { StatusNotices } from "../../sync";
import { draftStore, removeDraftEntries } from "./draftStore";
import { UploadFooter } from "./UploadFooter";
import { useSourceUpload } from "./useSourceUpload";

/** Confirms the PDFs that another app has shared. The server reads their text. */
export function SharedDocumentsScreen({ navigation }: StackScreenProps<"SharedDocuments">) {
  const services = useServices();
  const { documents } = draftStore.useState();
  const upload = useSourceUpload(() => removeDraftEntries(services, documents));
  const header = <BackHeader title="Add a PDF" onBack={() => navigation.goBack()} />;

  if (documents.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="file" tone="muted" title="Nothing to upload" message="A PDF that you share will appear here.">
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <UploadFooter
          upload={upload}
          label="Upload"
          onPress={() => upload.start({ kind: "text", text: "", files: documents })}
        />
      }
    >
      <StatusNotices offlineMessage="This stays on your phone until you can upload it." />
      <Section title="Ready to upload" footnote="We’ll pick out the dates, deadlines and to-dos for your plan.">
        <List>
          {documents.map((document) => (
            <ListRow
              key={document.id}
              leading={<IconTile name="file" />}
              title={document.name}
              subtitle={`PDF · ${formatByteCount(services.files.getByteCount(document.path))}`}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  label={`Remove ${document.name}`}
                  isDisabled={upload.isUploading}
                  onPress={() => void removeDraftEntries(services, [document])}
                />
              }
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}
