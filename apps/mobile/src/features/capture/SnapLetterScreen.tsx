import { BackHeader, Banner, Button, EmptyState, Screen, Skeleton } from "@bookbag/ui";

import type { StackScreenProps } from "../../navigation/types";
import { StatusNotices } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { CropStep } from "./CropStep";
import { DiscardButton } from "./DiscardButton";
import { LetterPreview } from "./LetterPreview";
import { UploadFooter } from "./UploadFooter";
import { useSnapLetter, type SnapLetter } from "./useSnapLetter";

export function SnapLetterScreen({ navigation, route }: StackScreenProps<"SnapLetter">) {
  const letter = useSnapLetter(route.params?.opensCamera ?? false);
  const { pageToCrop, pages } = letter;
  const goBack = () => navigation.goBack();

  if (pageToCrop) return <CropStep key={pageToCrop.photo.path} letter={letter} page={pageToCrop} onBack={goBack} />;

  const hasPages = pages.length > 0;
  const discardButton = hasPages && (
    <DiscardButton
      title="Discard this letter?"
      message="The photos you took of it will be deleted from Bookbag. Nothing has been uploaded."
      isDisabled={letter.isBusy}
      onDiscard={letter.discardPages}
    />
  );
  return (
    <Screen
      header={<BackHeader title="Snap a letter" onBack={goBack} actions={discardButton} />}
      footer={hasPages && <LetterFooter letter={letter} />}
    >
      <StatusNotices offlineMessage="Your photos stay on this phone until you can upload them." />
      {letter.isCameraDenied && (
        <Banner
          icon="camera"
          title="Bookbag can’t use the camera"
          message="Allow it in your phone’s settings, or choose a photo you’ve already taken."
          actionLabel="Open Settings"
          onPress={letter.openSettings}
        />
      )}
      {!letter.isLoaded ? <Skeleton /> : hasPages ? <LetterPreview letter={letter} /> : <FirstPage letter={letter} />}
    </Screen>
  );
}

function FirstPage({ letter }: { letter: SnapLetter }) {
  const isDisabled = useHousehold().isReadOnly || letter.isBusy;
  return (
    <EmptyState
      icon="camera"
      title="Found a letter in the bag?"
      message="Lay it flat in good light and fill the frame. You can add more pages afterwards."
    >
      <Button label="Take a photo" icon="camera" isDisabled={isDisabled} onPress={letter.takePhoto} />
      <Button
        label="Choose from library"
        icon="image"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={letter.pickFromLibrary}
      />
    </EmptyState>
  );
}

function LetterFooter({ letter }: { letter: SnapLetter }) {
  if (!letter.needsRetake) {
    return (
      <UploadFooter upload={letter.upload} label="Upload" isDisabled={letter.isBusy} onPress={letter.uploadLetter} />
    );
  }
  return (
    <>
      <Banner
        icon="alert"
        tone="danger"
        title="Please retake the photo"
        message="We can’t read enough of it. Hold the phone still, in good light."
      />
      <Button label="Retake" icon="camera" isDisabled={letter.isBusy} onPress={letter.retakePhoto} />
    </>
  );
}
