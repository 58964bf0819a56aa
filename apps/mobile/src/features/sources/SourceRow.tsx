import type { Source } from "@bookbag/api";
import { Button, StatusRow } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { formatDate, formatTime, getRelativeDayName, toLocalDate, toLocalTime } from "../../format/dates";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { describeOrigin, describeStatus, getSourceTitle, sourceKinds } from "./describeSource";
import { useRetrySource } from "./useRetrySource";

export function SourceRow({ source }: { source: Source }) {
  const navigation = useNavigation();
  const today = useToday();
  const { household, isReadOnly, timeZone } = useHousehold();
  const { retry, isRetrying } = useRetrySource(source.id);
  const title = getSourceTitle(source);
  const date = toLocalDate(source.receivedAt, timeZone);
  // The heading above already names today and yesterday.
  const when = getRelativeDayName(date, today)
    ? formatTime(toLocalTime(source.receivedAt, timeZone))
    : formatDate(date, "dayMonth");

  return (
    <StatusRow
      icon={sourceKinds[source.kind].icon}
      title={title}
      subtitle={`${describeOrigin(source, household)} · ${when}`}
      status={describeStatus(source, isReadOnly)}
      action={
        source.status === "failed" && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${title}`}
            variant="text"
            size="md"
            isDisabled={isReadOnly || isRetrying}
            onPress={retry}
          />
        )
      }
      onPress={() => navigation.navigate("SourceViewer", { sourceId: source.id })}
    />
  );
}
