import { Banner, DetailRow, List, Section } from "@bookbag/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { showError } from "../../errors/showError";
import { formatReminderOffsets } from "../../format/reminderOffsets";
import { useServices } from "../../services/context";
import { usePermission } from "../../services/usePermission";
import { useApi } from "../../session/context";
import { useHousehold } from "../household/useHousehold";
import { useHouseholdMutation } from "../household/useHouseholdMutation";
import { ReminderOffsetsSheet } from "../plan/item/ReminderOffsetsSheet";
import { remindersKey } from "./useReminderDelivery";

export function RemindersSettings() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { member, isReadOnly } = useHousehold();
  const { state, request } = usePermission("push");
  const [isEditing, setIsEditing] = useState(false);

  const saving = useHouseholdMutation(async (reminderOffsetDays: number[]) => {
    await api.updateMembership({ reminderOffsetDays });
    void queryClient.invalidateQueries({ queryKey: remindersKey });
  }, showError);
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
          <DetailRow
            hasChevron
            icon="bell"
            label="Notifications"
            value="On"
            onPress={() => void services.openSettings()}
          />
        )}
        <DetailRow
          hasChevron
          icon="clock"
          label="Remind me"
          value={formatReminderOffsets(offsetDays)}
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
