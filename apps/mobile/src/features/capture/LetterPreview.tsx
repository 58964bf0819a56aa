import { Button, ButtonRow, Card, Inline, PageThumbnail, Section, Text } from "@bookbag/ui";

import { formatCount } from "../../format/text";
import { hasEnoughText, MAX_FILE_COUNT } from "./limits";
import type { SnapLetter } from "./useSnapLetter";

/** The cropped pages and their recognised text. */
export function LetterPreview({ letter }: { letter: SnapLetter }) {
  const { pages, text, isBusy, canAddPage } = letter;
  return (
    <>
      <Section
        title={formatCount(pages.length, "page")}
        detail="Tap to crop or remove"
        footnote={canAddPage ? undefined : `A letter can have up to ${MAX_FILE_COUNT} pages.`}
      >
        <Inline canWrap align="start">
          {pages.map((page, index) => {
            const isLegible = hasEnoughText(page.result?.text ?? "");
            return (
              <PageThumbnail
                key={page.id}
                uri={page.result && letter.getUri(page.result.path)}
                icon="image"
                caption={isLegible ? `Page ${index + 1}` : "Hard to read"}
                accessibilityLabel={`Adjust page ${index + 1}${isLegible ? "" : ", hard to read"}`}
                hasWarning={!isLegible}
                isDisabled={isBusy}
                onPress={() => letter.adjustPage(page)}
              />
            );
          })}
        </Inline>
      </Section>
      {canAddPage && (
        <ButtonRow>
          <Button
            label="Add a page"
            icon="camera"
            variant="secondary"
            size="md"
            isDisabled={isBusy}
            onPress={letter.takePhoto}
          />
          <Button
            label="From library"
            icon="image"
            variant="secondary"
            size="md"
            isDisabled={isBusy}
            onPress={letter.pickFromLibrary}
          />
        </ButtonRow>
      )}
      <Section title="What we can read">
        <Card>{text ? <Text isSelectable>{text}</Text> : <Text tone="muted">No words found.</Text>}</Card>
      </Section>
    </>
  );
}
