/** The confirmations for signing out, and for leaving or deleting a household or an account. Each is open while it is mounted. */
import { ConfirmDialog, showToast } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { formatCount } from "../../format/text";
import { ActionDialog } from "../../forms/ActionDialog";
import { useSession } from "../../session/context";
import { useQueuedOperations } from "../../sync";
import { useHousehold } from "../household/useHousehold";

export interface ExitDialogProps {
  /** A first paragraph that says why the dialog appeared. */
  preface?: string;
  onClose: () => void;
}

const joinParagraphs = (...paragraphs: (string | false | undefined)[]) => paragraphs.filter(Boolean).join("\n\n");

export function SignOutDialog({ onClose }: ExitDialogProps) {
  const { signOut } = useSession();
  const unsentCount = useQueuedOperations().length;
  return (
    <ActionDialog
      title="Sign out?"
      message={joinParagraphs(
        "Your plan stays safe, and reminders stop on this phone.",
        unsentCount > 0 && `You’ll lose ${formatCount(unsentCount, "change")} that this phone hasn’t sent yet.`,
      )}
      confirmLabel="Yes, sign out"
      isDestructive={unsentCount > 0}
      action={signOut}
      onClose={onClose}
    />
  );
}

export function LeaveDialog({ preface, onClose }: ExitDialogProps) {
  const { api, clearHouseholdData } = useSession();
  const { household } = useHousehold();
  return (
    <ActionDialog
      title={`Leave ${household.name}?`}
      message={joinParagraphs(
        preface,
        "You’ll lose its plan, letters and reminders, and need a new invite to come back.",
      )}
      confirmLabel="Leave"
      action={() => api.leaveHousehold().then(clearHouseholdData)}
      onClose={onClose}
    />
  );
}

export function DeleteHouseholdDialog({ preface, onClose }: ExitDialogProps) {
  const { api, clearHouseholdData } = useSession();
  const { household } = useHousehold();
  return (
    <ActionDialog
      title={`Delete ${household.name}?`}
      message={joinParagraphs(
        preface,
        "Everyone loses access now, and every letter, photo and plan item is erased within 30 days. This can’t be undone.",
        household.subscriptionPlan !== null && "Cancel your subscription in your phone’s settings too.",
      )}
      confirmLabel="Delete everything"
      action={() => api.deleteHousehold().then(clearHouseholdData)}
      onClose={onClose}
    />
  );
}

export function DeleteAccountDialog({ preface, onClose }: ExitDialogProps) {
  const { api, signOut } = useSession();

  async function deleteAccount(): Promise<void> {
    await api.deleteAccount();
    await signOut();
    showToast({ message: "Your account has been deleted" });
  }

  return (
    <ActionDialog
      title="Delete your account?"
      message={joinParagraphs(preface, "Your name, email addresses and questions are erased. This can’t be undone.")}
      confirmLabel="Delete my account"
      action={deleteAccount}
      onClose={onClose}
    />
  );
}

/** For an owner, who must transfer ownership before leaving other members. */
export function HandOverDialog({ preface, onClose }: ExitDialogProps) {
  const navigation = useNavigation();
  const { household } = useHousehold();
  return (
    <ConfirmDialog
      isOpen
      title="Hand over first"
      message={joinParagraphs(
        preface,
        `You own ${household.name}, and others use it. Choose one of them to be the owner, or delete the household in Settings.`,
      )}
      confirmLabel="Choose a new owner"
      onConfirm={() => {
        onClose();
        navigation.navigate("Tabs", { screen: "Household" }, { pop: true });
      }}
      onCancel={onClose}
    />
  );
}
