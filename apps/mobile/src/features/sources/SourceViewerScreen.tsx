import type { SourceDetail } from "@bookbag/api";
import { BackHeader, Button, EmptyState, LetterReader, Overline, Screen, Stack, Text } from "@bookbag/ui";

import { formatDateFrom, toLocalDate } from "../../format/dates";
import type { StackScreenProps } from "../../navigation/types";
import { QueryState, StatusNotices, useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { DeleteSourceButton } from "./DeleteSourceButton";
import { describeOrigin, formatSubject, sourceKinds } from "./describeSource";
import { SourceFiles } from "./SourceFiles";
import { SourceItems } from "./SourceItems";
import { useSourceDetail } from "./useSourceDetail";

const textTitles = { email: "The email", photo: "What we read", text: "The message", feed: "From the calendar" };

const MAX_LARGE_TITLE_LENGTH = 40;

const isSharedDocument = ({ kind, files }: SourceDetail): boolean => kind === "text" && files.length > 0;

function getViewerTitle(source: SourceDetail): string {
  return formatSubject(source.subject) || (isSharedDocument(source) ? "Shared PDF" : sourceKinds[source.kind].name);
}

export function SourceViewerScreen({ navigation, route }: StackScreenProps<"SourceViewer">) {
  const { sourceId, highlight } = route.params;
  const query = useSourceDetail(sourceId);
  const source = query.data;
  const goBack = () => navigation.goBack();

  if (!source) {
    return (
      <Screen header={<BackHeader onBack={goBack} />}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="delete"
              tone="muted"
              title="This letter was deleted"
              message="Someone in your household removed it."
            >
              <Button label="Go back" variant="secondary" onPress={goBack} />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }
  // A letter that opens at a highlight has its heading scrolled out of view.
  const headerTitle = highlight && getViewerTitle(source);
  // A school calendar is removed with its address, on the school's screen.
  const deleteButton = source.kind !== "feed" && <DeleteSourceButton source={source} onDeleted={goBack} />;
  return (
    <Screen isScrollable={false} header={<BackHeader title={headerTitle} onBack={goBack} actions={deleteButton} />}>
      <LetterReader
        title={textTitles[isSharedDocument(source) ? "photo" : source.kind]}
        text={source.bodyText}
        highlight={highlight}
      >
        <StatusNotices query={query} />
        <SourceHeading source={source} />
        <SourceItems source={source} />
        <SourceFiles source={source} />
      </LetterReader>
    </Screen>
  );
}

function SourceHeading({ source }: { source: SourceDetail }) {
  const { household, timeZone } = useHousehold();
  const today = useToday();
  const { icon } = sourceKinds[source.kind];
  const title = getViewerTitle(source);
  const receivedOn = formatDateFrom(toLocalDate(source.receivedAt, timeZone), today, "dayMonth");
  const sentOn = source.originalDate && formatDateFrom(source.originalDate, today, "dayMonth");
  const original = [
    source.originalSender && `From ${source.originalSender}`,
    sentOn && sentOn !== receivedOn && `Sent ${sentOn}`,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Stack gap="sm" paddingX="xs">
      <Overline tile={{ name: icon }} text={`${describeOrigin(source, household)} · ${receivedOn}`} tone="primary" />
      <Text variant={title.length <= MAX_LARGE_TITLE_LENGTH ? "largeTitle" : "title"}>{title}</Text>
      {original ? (
        <Text variant="secondary" tone="muted">
          {original}
        </Text>
      ) : null}
    </Stack>
  );
}
