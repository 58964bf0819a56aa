import { ApiError, type SourceDetail, type SourceFile } from "@bookbag/api";
import { IconTile, Inline, List, ListRow, PageThumbnail, Section, showToast, Spinner } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { showError } from "../../errors/showError";
import { formatByteCount } from "../../format/byteCount";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { fileErrorMessages, isImageFile } from "./describeSource";
import { ensureFileCached } from "./sourceCache";
import { useSourceFileUri } from "./useSourceDetail";

interface FileProps {
  sourceId: string;
  file: SourceFile;
}

export function SourceFiles({ source }: { source: SourceDetail }) {
  const images = source.files.filter(isImageFile);
  const documents = source.files.filter((file) => !isImageFile(file));
  return (
    <>
      {images.length > 0 && (
        <Section title={images.length > 1 ? "Photos" : "Photo"} detail="Tap to zoom">
          <Inline canWrap align="start">
            {images.map((file, index) => (
              <PhotoThumbnail key={file.id} sourceId={source.id} file={file} title={`Page ${index + 1}`} />
            ))}
          </Inline>
        </Section>
      )}
      {documents.length > 0 && (
        <Section title={documents.length > 1 ? "Attachments" : "Attachment"}>
          <List>
            {documents.map((file) => (
              <AttachmentRow key={file.id} sourceId={source.id} file={file} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}

function PhotoThumbnail({ sourceId, file, title }: FileProps & { title: string }) {
  const navigation = useNavigation();
  const { data: uri, isError } = useSourceFileUri(sourceId, file);
  return (
    <PageThumbnail
      uri={uri}
      icon={isError ? "image" : undefined}
      caption={isError && !uri ? "Not downloaded" : title}
      accessibilityLabel={`View ${title.toLowerCase()}`}
      onPress={() => navigation.navigate("SourcePhoto", { sourceId, file, title })}
    />
  );
}

function AttachmentRow({ sourceId, file }: FileProps) {
  const api = useApi();
  const { files } = useServices();
  const preview = useMutation({
    mutationFn: async () => files.preview(await ensureFileCached(files, api, sourceId, file), file.contentType),
    onError: (error) => {
      if (error instanceof ApiError) showError(error);
      else showToast({ message: "This phone has no app that can open that file.", isError: true });
    },
  });
  return (
    <ListRow
      leading={<IconTile name={file.error ? "alert" : "file"} tone={file.error ? "danger" : "primary"} />}
      title={file.name}
      subtitle={file.error ? fileErrorMessages[file.error] : formatByteCount(file.byteCount)}
      trailing={preview.isPending ? <Spinner label="Opening" /> : undefined}
      isDisabled={preview.isPending}
      onPress={() => preview.mutate()}
    />
  );
}
