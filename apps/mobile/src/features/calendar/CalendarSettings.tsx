import {
  Banner,
  DetailRow,
  EmptyState,
  ErrorState,
  List,
  OptionList,
  Section,
  Sheet,
  Skeleton,
  SwitchRow,
} from "@bookbag/ui";
import { useState } from "react";

import { formatDateFrom, formatTime, getRelativeDayName, toLocalDate, toLocalTime } from "../../format/dates";
import { ActionDialog } from "../../forms/ActionDialog";
import { useToday } from "../../sync";
import { useHousehold } from "../household/useHousehold";
import { useCalendarSettings, type CalendarSettingsState } from "./useCalendarSettings";

function describeLastSync(lastSyncedAt: string | null, today: string, timeZone: string): string {
  if (!lastSyncedAt) return "Not synced yet";
  const date = toLocalDate(lastSyncedAt, timeZone);
  const day = getRelativeDayName(date, today)?.toLowerCase() ?? formatDateFrom(date, today, "dayMonth");
  return `Last synced ${day} at ${formatTime(toLocalTime(lastSyncedAt, timeZone))}`;
}

export function CalendarSettings() {
  const settings = useCalendarSettings();
  const today = useToday();
  const { timeZone } = useHousehold();
  const { isOn, problem } = settings;
  const calendar = settings.calendarsQuery.data?.find(({ id }) => id === settings.calendarId);

  return (
    <Section
      title="Phone calendar"
      footnote="Changes in Bookbag update your calendar. Changes in your calendar don’t affect the plan."
    >
      {settings.needsPermission && (
        <Banner
          icon="calendar"
          title="Bookbag can’t use your calendar"
          message="Allow full calendar access to see the plan there."
          actionLabel="Open Settings"
          onPress={settings.openSettings}
        />
      )}
      {isOn && problem === "calendar_missing" && (
        <Banner
          icon="alert"
          tone="danger"
          title="That calendar isn’t available"
          message="It has been hidden, removed or made read-only."
          actionLabel="Choose"
          onPress={settings.openChooser}
        />
      )}
      {isOn && problem === "write_failed" && (
        <Banner
          icon="alert"
          tone="danger"
          title="Some events weren’t saved"
          actionLabel="Retry"
          onPress={settings.retrySync}
        />
      )}
      <List>
        <SwitchRow
          icon="calendar"
          title="Calendar sync"
          subtitle={
            isOn ? describeLastSync(settings.lastSyncedAt, today, timeZone) : "See the plan in your own calendar"
          }
          value={isOn}
          isDisabled={!settings.isReady}
          onValueChange={settings.setIsOn}
        />
        {isOn && (
          <DetailRow
            hasChevron
            icon="event"
            label="Calendar"
            value={calendar?.title ?? "Choose"}
            onPress={settings.openChooser}
          />
        )}
      </List>
      <Sheet isOpen={settings.openDialog === "choose"} title="Which calendar?" onClose={settings.closeDialog}>
        <CalendarOptions settings={settings} />
      </Sheet>
      {settings.openDialog === "stop" && <StopSyncDialog settings={settings} />}
    </Section>
  );
}

function StopSyncDialog({ settings }: { settings: CalendarSettingsState }) {
  const [shouldRemoveEvents, setShouldRemoveEvents] = useState(false);
  return (
    <ActionDialog
      title="Turn off calendar sync?"
      message="Bookbag will stop updating your calendar. Your own events aren’t touched."
      confirmLabel="Turn off"
      isDestructive={shouldRemoveEvents}
      action={() => settings.stopSync(shouldRemoveEvents)}
      onClose={settings.closeDialog}
    >
      <List>
        <SwitchRow
          title="Also remove the events it added"
          value={shouldRemoveEvents}
          onValueChange={setShouldRemoveEvents}
        />
      </List>
    </ActionDialog>
  );
}

function CalendarOptions({ settings }: { settings: CalendarSettingsState }) {
  const { data: calendars, isError, refetch } = settings.calendarsQuery;
  if (isError) return <ErrorState message="Your phone’s calendars couldn’t be read." onRetry={() => void refetch()} />;
  if (!calendars) return <Skeleton rowCounts={[3]} />;
  if (calendars.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        tone="muted"
        title="No calendar to write to"
        message="Add an account in your phone’s calendar app, then come back."
      />
    );
  }
  return (
    <OptionList
      options={calendars.map(({ id, title, accountName }) => ({ value: id, label: title, description: accountName }))}
      selectedValue={settings.calendarId}
      onSelect={settings.chooseCalendar}
    />
  );
}
