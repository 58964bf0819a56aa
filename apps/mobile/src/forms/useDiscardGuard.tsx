import { ConfirmDialog } from "@bookbag/ui";
import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

/** Asks before a changed form is left, and goes back once `isFinished`. Render the returned dialog. */
export function useDiscardGuard({ isDirty, isFinished }: { isDirty: boolean; isFinished: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      title="Discard your changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
