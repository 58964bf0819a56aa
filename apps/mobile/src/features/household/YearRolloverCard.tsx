import { Button, ButtonRow, Card, Span, Stack, Text } from "@bookbag/ui";

import { showError } from "../../errors/showError";
import { useApi } from "../../session/context";
import { useHousehold } from "./useHousehold";
import { useHouseholdMutation } from "./useHouseholdMutation";

/** Offers to move every child up a year, while the server keeps that offer open. */
export function YearRolloverCard() {
  const { household, isReadOnly } = useHousehold();
  const { mutate, isPending, variables: isAccepted } = useHouseholdMutation(useApi().answerYearRollover, showError);
  if (household.yearRollover.length === 0 || isReadOnly) return null;

  return (
    <Card>
      <Text variant="title">Move everyone up a year?</Text>
      <Stack gap="xs">
        {household.yearRollover.map(({ childId, nextYearGroup }) => {
          const child = household.children.find(({ id }) => id === childId);
          return (
            <Text key={childId}>
              <Span isStrong childColour={child?.colour}>
                {child?.firstName}
              </Span>
              {` from ${child?.yearGroup} to ${nextYearGroup}`}
            </Text>
          );
        })}
      </Stack>
      {household.children.some(({ className }) => className) && (
        <Text variant="secondary" tone="muted">
          Their class names will be cleared, ready for the new ones.
        </Text>
      )}
      <ButtonRow>
        <Button
          label="No thanks"
          variant="secondary"
          size="md"
          isLoading={isPending && !isAccepted}
          onPress={() => mutate(false)}
        />
        <Button label="Move up" size="md" isLoading={isPending && isAccepted} onPress={() => mutate(true)} />
      </ButtonRow>
    </Card>
  );
}
