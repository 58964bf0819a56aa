import { Banner, Button, ProgressBar } from "@bookbag/ui";

import { useHousehold } from "../household/useHousehold";
import type { SourceUpload } from "./useSourceUpload";

export interface UploadFooterProps {
  upload: SourceUpload;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function UploadFooter({ upload, label, isDisabled, onPress }: UploadFooterProps) {
  const { isReadOnly } = useHousehold();
  if (upload.isUploading) {
    return (
      <>
        <ProgressBar fraction={upload.progress} label="Upload progress" />
        <Button label={`Sending… ${Math.round(upload.progress * 100)}%`} isLoading onPress={onPress} />
      </>
    );
  }
  return (
    <>
      {upload.errorMessage ? (
        <Banner icon="alert" tone="danger" title="Not sent" message={upload.errorMessage} />
      ) : null}
      <Button
        label={upload.errorMessage ? "Retry" : label}
        icon={upload.errorMessage ? "refresh" : "send"}
        isDisabled={isDisabled || isReadOnly}
        onPress={onPress}
      />
    </>
  );
}
