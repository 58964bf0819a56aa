import { Stack, Text } from "@bookbag/ui";

import { getErrorMessage } from "./messages";

/** The reason that a form's request failed, beside the form. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <Stack paddingX="xs">
      <Text variant="secondaryStrong" tone="danger" isAlert>
        {getErrorMessage(error)}
      </Text>
    </Stack>
  );
}
