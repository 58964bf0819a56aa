import type { Account } from "@bookbag/api";
import { BackHeader, Button, IconButton, Intro, List, ListRow, Screen, Section } from "@bookbag/ui";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { ErrorNotice } from "../../errors/ErrorNotice";
import { ActionDialog } from "../../forms/ActionDialog";
import { FormTextField } from "../../forms/FormTextField";
import type { StackScreenProps } from "../../navigation/types";
import { useApi } from "../../session/context";
import { QueryState, StatusNotices } from "../../sync";
import { CodeForm } from "../auth/CodeForm";
import { accountKey, useAccount } from "../auth/useAccount";
import { useEmailForm } from "../auth/useEmailForm";

const MAX_ADDRESS_COUNT = 10;

export function SendingAddressesScreen({ navigation }: StackScreenProps<"SendingAddresses">) {
  const query = useAccount();
  return (
    <Screen header={<BackHeader onBack={navigation.goBack} />}>
      <Intro
        title="Forward from"
        message="Bookbag accepts letters only from addresses that your household has confirmed."
      />
      <QueryState query={query}>
        {(account) => (
          <>
            <StatusNotices query={query} offlineMessage="Changes here need a connection." />
            <Addresses account={account} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Addresses({ account }: { account: Account }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [unconfirmedEmail, setUnconfirmedEmail] = useState<string | null>(null);
  const [emailToRemove, setEmailToRemove] = useState<string | null>(null);
  const storeAccount = (updated: Account) => queryClient.setQueryData(accountKey, updated);

  async function confirmAddress(email: string, code: string): Promise<void> {
    storeAccount(await api.verifyAddress(email, code));
    setUnconfirmedEmail(null);
  }

  return (
    <>
      <List>
        {account.addresses.map((email) =>
          email === account.email ? (
            <ListRow key={email} icon="mail" title={email} subtitle="You sign in with this one" />
          ) : (
            <ListRow
              key={email}
              icon="mail"
              title={email}
              trailing={
                <IconButton
                  icon="delete"
                  variant="plain"
                  label={`Remove ${email}`}
                  onPress={() => setEmailToRemove(email)}
                />
              }
            />
          ),
        )}
      </List>
      {unconfirmedEmail ? (
        <Section title={`Enter the code sent to ${unconfirmedEmail}`}>
          <CodeForm
            verify={(code) => confirmAddress(unconfirmedEmail, code)}
            resend={() => api.requestAddressCode(unconfirmedEmail)}
          />
          <Button label="Use a different address" variant="text" size="md" onPress={() => setUnconfirmedEmail(null)} />
        </Section>
      ) : (
        account.addresses.length < MAX_ADDRESS_COUNT && <NewAddressForm onSent={setUnconfirmedEmail} />
      )}
      {emailToRemove && (
        <ActionDialog
          title="Remove this address?"
          message={`Letters forwarded from ${emailToRemove} will be refused.`}
          confirmLabel="Remove"
          action={() => api.removeAddress(emailToRemove).then(storeAccount)}
          onClose={() => setEmailToRemove(null)}
        />
      )}
    </>
  );
}

function NewAddressForm({ onSent }: { onSent: (email: string) => void }) {
  const { fieldProps, submit, isPending, error } = useEmailForm({ requestCode: useApi().requestAddressCode, onSent });
  return (
    <>
      <FormTextField
        {...fieldProps}
        label="Add another address"
        hint="We’ll send it a code to check that it’s yours."
      />
      <ErrorNotice error={error} />
      <Button label="Send a code" isLoading={isPending} onPress={submit} />
    </>
  );
}
