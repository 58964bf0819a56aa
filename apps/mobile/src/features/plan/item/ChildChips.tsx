import { Chip, ChipGroup, type ChipProps } from "@bookbag/ui";

import { useHousehold } from "../../household/useHousehold";

export interface ChildChipsProps extends Pick<ChipProps, "variant" | "isDisabled"> {
  childIds: readonly string[];
  onChange: (childIds: string[]) => void;
}

/** Chooses the children that an item is for. */
export function ChildChips({ childIds, onChange, ...chipProps }: ChildChipsProps) {
  const { children } = useHousehold().household;
  return (
    <ChipGroup>
      {children.map(({ id, firstName, colour }) => (
        <Chip
          key={id}
          {...chipProps}
          role="checkbox"
          label={firstName}
          childColour={colour}
          isSelected={childIds.includes(id)}
          onPress={() =>
            onChange(childIds.includes(id) ? childIds.filter((childId) => childId !== id) : [...childIds, id])
          }
        />
      ))}
    </ChipGroup>
  );
}
