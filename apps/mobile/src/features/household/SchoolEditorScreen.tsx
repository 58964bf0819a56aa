import type { School } from "@bookbag/api";
import { Banner, Card, Stack, Text } from "@bookbag/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { showError } from "../../errors/showError";
import { formatDate, toLocalDate } from "../../format/dates";
import { formatList } from "../../format/text";
import type { StackScreenProps } from "../../navigation/types";
import { useApi } from "../../session/context";
import { EditorScreen } from "./EditorScreen";
import { schoolSchema } from "./schemas";
import { SchoolFields } from "./SchoolFields";
import { useHousehold } from "./useHousehold";
import { useHouseholdMutation } from "./useHouseholdMutation";
import { describeFeed, feedErrorMessages } from "./wording";

export function SchoolEditorScreen({ route }: StackScreenProps<"SchoolEditor">) {
  const api = useApi();
  const { children, schools } = useHousehold().household;
  const schoolId = route.params?.schoolId;
  const school = schools.find(({ id }) => id === schoolId);
  const pupilNames = children.filter((child) => child.schoolId === schoolId).map(({ firstName }) => firstName);
  const form = useForm({
    resolver: zodResolver(schoolSchema),
    defaultValues: { name: school?.name ?? "", calendarFeedUrl: school?.calendarFeedUrl ?? "" },
  });
  const removal = school && {
    name: school.name,
    consequence: "Bookbag will stop reading its calendar and matching letters to it.",
    remove: () => api.deleteSchool(school.id),
  };

  return (
    <EditorScreen
      title={schoolId ? "Edit school" : "Add a school"}
      form={form}
      save={(input) => (schoolId ? api.updateSchool(schoolId, input) : api.createSchool(input))}
      removal={pupilNames.length === 0 ? removal : undefined}
    >
      <Card>
        <SchoolFields nameFocusProps={{ autoFocus: !schoolId }} />
      </Card>
      {school?.calendarFeedUrl ? <FeedResult school={school} /> : null}
      {pupilNames.length > 0 && (
        <Stack paddingX="xs">
          <Text variant="secondary" tone="muted">
            To remove this school, first move {formatList(pupilNames)} to another one.
          </Text>
        </Stack>
      )}
    </EditorScreen>
  );
}

function FeedResult({ school }: { school: School }) {
  const { isReadOnly, timeZone } = useHousehold();
  const refresh = useHouseholdMutation(useApi().refreshFeed, showError);
  const { feedError, feedLastFetchedAt } = school;
  if (school.isFeedPending || refresh.isPending)
    return <Banner icon="refresh" tone="default" title="Checking the calendar…" />;

  const checkedMessage = feedLastFetchedAt
    ? `Last checked ${formatDate(toLocalDate(feedLastFetchedAt, timeZone), "short")}`
    : undefined;
  return (
    <Banner
      icon={feedError ? "alert" : "check"}
      tone={feedError ? "danger" : "default"}
      title={describeFeed(school)}
      message={feedError ? feedErrorMessages[feedError] : checkedMessage}
      actionLabel={feedError ? "Retry" : "Check"}
      onPress={isReadOnly ? undefined : () => refresh.mutate(school.id)}
    />
  );
}
