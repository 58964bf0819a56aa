import { Banner, List, ListRow, Section } from "@bookbag/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { showError } from "../../errors/showError";
import { formatReminderOffsets } from "../../format/reminderOffsets";
import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { useApi } from "../../session/context";
import { householdKey } from "../household/queries";
import { useHousehold } from "../household/useHousehold";
import { ReminderOffsetsSheet } from "../plan/item/ReminderOffsetsSheet";
import { remindersKey } from "./useReminderDelivery";

export function RemindersSettings() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { member, isReadOnly } = useHousehold();
  const { state, request } = usePermission("push");
  const [isEditing, setIsEditing] = useState(false);

  const saving = useMutation({
    mutationFn: (reminderOffsetDays: number[]) => api.updateMembership({ reminderOffsetDays }),
    onSuccess: (household) => {
      queryClient.setQueryData(householdKey, household);
      void queryClient.invalidateQueries({ queryKey: remindersKey });
    },
    onError: (error, offsetDays): void => showError(error, () => saving.mutate(offsetDays)),
  });
  const offsetDays = saving.isPending ? saving.variables : member.reminderOffsetDays;

  return (
    <Section
      title="Reminders"
      footnote="Reminders arrive at 6pm, or at 7am on the day. You can change them for any item."
    >
      {state && state !== "granted" && (
        <Banner
          icon="bellOff"
          title="Reminders are off"
          message="Bookbag isn’t allowed to send notifications. The Plan tab still shows what’s due."
          actionLabel={state === "denied" ? "Open Settings" : "Turn on"}
          onPress={() => void (state === "denied" ? services.openSettings() : request())}
        />
      )}
      <List>
        {state === "granted" && (
          <ListRow icon="bell" title="Notifications" value="On" onPress={() => void services.openSettings()} />
        )}
        <ListRow
          icon="clock"
          title="Remind me"
          subtitle={formatReminderOffsets(offsetDays)}
          isDisabled={isReadOnly}
          onPress={() => setIsEditing(true)}
        />
      </List>
      {isEditing && (
        <ReminderOffsetsSheet
          initialOffsets={offsetDays}
          message="For everything that’s due. Everyone in your household chooses their own."
          onSave={(chosenOffsets) => {
            setIsEditing(false);
            saving.mutate(chosenOffsets);
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
