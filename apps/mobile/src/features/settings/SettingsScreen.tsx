import { BackHeader, DetailRow, List, Screen, Section, Text } from "@bookbag/ui";

import { formatCount } from "../../format/text";
import type { StackScreenProps } from "../../navigation/types";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { StatusNotices } from "../../sync";
import { useSendingAddresses } from "../auth/useAccount";
import { CalendarSettings } from "../calendar/CalendarSettings";
import { displayNameSchema, householdNameSchema } from "../household/schemas";
import { useHousehold } from "../household/useHousehold";
import { getOwnerName } from "../household/wording";
import { RemindersSettings } from "../reminders/RemindersSettings";
import { AccountSection } from "./AccountSection";
import { ExportSection } from "./ExportSection";
import { getTimeZoneOptions, regionOptions } from "./options";
import { ChoiceSetting, TextSetting } from "./SettingRows";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">) {
  const api = useApi();
  const { appVersion } = useServices();
  const { member, isReadOnly } = useHousehold();
  const [firstAddress = "Add an address", ...otherAddresses] = useSendingAddresses();

  return (
    <Screen header={<BackHeader title="Settings" onBack={navigation.goBack} />}>
      <StatusNotices offlineMessage="Most changes here need a connection." />
      <Section title="You">
        <List>
          <TextSetting
            icon="person"
            label="Your name"
            value={member.displayName}
            schema={displayNameSchema}
            isEditable={!isReadOnly}
            save={(displayName) => api.updateMembership({ displayName })}
          />
          <DetailRow
            icon="mail"
            label="Forward from"
            hasChevron
            value={
              otherAddresses.length > 0
                ? `${firstAddress} and ${formatCount(otherAddresses.length, "other")}`
                : firstAddress
            }
            onPress={() => navigation.navigate("SendingAddresses")}
          />
        </List>
      </Section>
      <RemindersSettings />
      <CalendarSettings />
      <HouseholdSection />
      <ExportSection />
      <AccountSection />
      <Text variant="secondary" tone="muted" align="center">
        Bookbag {appVersion}
      </Text>
    </Screen>
  );
}

function HouseholdSection() {
  const api = useApi();
  const { household, isOwner, isReadOnly } = useHousehold();
  const isEditable = isOwner && !isReadOnly;
  return (
    <Section
      title="Household"
      footnote={
        isOwner
          ? "The plan follows this time zone wherever you are, and changing it keeps each item’s date and time. Your region sets the bank holidays."
          : `Only ${getOwnerName(household)} can change these.`
      }
    >
      <List>
        <TextSetting
          icon="household"
          label="Household name"
          value={household.name}
          schema={householdNameSchema}
          isEditable={isEditable}
          save={(name) => api.updateHousehold({ name })}
        />
        <ChoiceSetting
          icon="clock"
          label="Time zone"
          value={household.timeZone}
          options={getTimeZoneOptions(household.timeZone)}
          isEditable={isEditable}
          save={(timeZone) => api.updateHousehold({ timeZone })}
        />
        <ChoiceSetting
          icon="location"
          label="Region"
          value={household.region}
          options={regionOptions}
          isEditable={isEditable}
          save={(region) => api.updateHousehold({ region })}
        />
      </List>
    </Section>
  );
}
