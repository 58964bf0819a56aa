import { Button, Inline, Stack, Text } from "@bookbag/ui";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useSession } from "../../session/context";
import { useAccount } from "../auth/useAccount";
import { DeleteAccountDialog } from "../settings/exitDialogs";

/** Sign-out and account deletion for a user who has no household, and so no Settings. */
export function AccountFooter() {
  const email = useAccount().data?.email;
  const signOut = useMutation({ mutationFn: useSession().signOut });
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Stack gap="none" align="center">
      {email ? (
        <Text variant="secondary" tone="muted" align="center">
          Signed in as {email}
        </Text>
      ) : null}
      <Inline gap="xl" justify="center" canWrap>
        <Button label="Sign out" variant="text" size="md" isLoading={signOut.isPending} onPress={signOut.mutate} />
        <Button label="Delete account" variant="dangerText" size="md" onPress={() => setIsDeleting(true)} />
      </Inline>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </Stack>
  );
}
