import { useBackgroundRefresh } from "../background/useBackgroundRefresh";
import { useBillingEffects } from "../features/billing/useBillingEffects";
import { useCalendarSync } from "../features/calendar/useCalendarSync";
import { useIncomingShares } from "../features/capture/useIncomingShares";
import { useInterruptedPhotos } from "../features/capture/useInterruptedPhotos";
import { useMembershipCheck } from "../features/household/useMembershipCheck";
import { useInviteLink } from "../features/onboarding/useInviteLink";
import { useReminderDelivery } from "../features/reminders/useReminderDelivery";
import { useReminderTaps } from "../features/reminders/useReminderTaps";
import { useSourcePrefetch } from "../features/sources/useSourcePrefetch";
import { useLiveUpdates } from "../sync";

/** Runs what must happen on every screen while a member is signed in. */
export function HouseholdEffects() {
  useMembershipCheck();
  useBillingEffects();
  useInviteLink();
  useLiveUpdates();
  useBackgroundRefresh();
  useCalendarSync();
  useIncomingShares();
  useInterruptedPhotos();
  useReminderDelivery();
  useReminderTaps();
  useSourcePrefetch();
  return null;
}
