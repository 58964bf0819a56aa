import { Stack, Text } from "@bookbag/ui";

import { getErrorMessage, type ErrorWording } from "./messages";

/** The reason that a form's request failed, beside the form. Renders nothing while `error` is null. */
export function ErrorNotice({ error, wording }: { error: unknown; wording?: ErrorWording }) {
  if (!error) return null;
  return (
    <Stack paddingX="xs">
      <Text variant="secondaryStrong" tone="danger" isAlert>
        {getErrorMessage(error, wording)}
      </Text>
    </Stack>
  );
}
