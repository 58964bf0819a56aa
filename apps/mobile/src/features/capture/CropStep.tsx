import { BackHeader, Button, CropEditor, EmptyState, IconButton, Inline, Screen, Stack, Text } from "@bookbag/ui";
import { useState } from "react";

import { DiscardButton } from "./DiscardButton";
import type { DraftPage } from "./draftStore";
import type { SnapLetter } from "./useSnapLetter";

export interface CropStepProps {
  letter: SnapLetter;
  page: DraftPage;
  onBack: () => void;
}

export function CropStep({ letter, page, onBack }: CropStepProps) {
  const [area, setArea] = useState(page.cropArea);
  const uri = letter.getUri(page.photo.path);
  const title =
    letter.pages.length > 1 ? `Page ${letter.pages.indexOf(page) + 1} of ${letter.pages.length}` : "Crop the page";

  const discardButton = (
    <DiscardButton
      title="Discard this page?"
      message="Its photo will be deleted from Bookbag. Any other pages stay."
      isDisabled={letter.isBusy}
      onDiscard={() => letter.removePage(page)}
    />
  );
  const footer = uri && (
    <>
      <Text variant="secondary" tone="muted" align="center">
        Drag the corners to fit the letter.
      </Text>
      <Inline>
        <IconButton icon="refresh" label="Rotate" isDisabled={letter.isBusy} onPress={() => letter.rotatePage(page)} />
        <Stack isFlexible>
          <Button label="Use this page" isLoading={letter.isBusy} onPress={() => letter.acceptCrop(page, area)} />
        </Stack>
      </Inline>
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={title} onBack={onBack} actions={discardButton} />}
      footer={footer}
    >
      {uri ? (
        <CropEditor uri={uri} imageSize={page.photo} area={area} onChange={setArea} />
      ) : (
        <EmptyState icon="image" tone="muted" title="This photo is no longer on your phone">
          <Button label="Remove this page" onPress={() => letter.removePage(page)} />
        </EmptyState>
      )}
    </Screen>
  );
}
