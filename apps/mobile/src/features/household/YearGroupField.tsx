import { Button, Chip, ChipGrid, PickerField, Section, Sheet } from "@bookbag/ui";
import { useState } from "react";

const createSeries = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

const SYSTEMS = [
  { title: "England, Wales and Northern Ireland", yearGroups: ["Nursery", "Reception", ...createSeries("Year ", 14)] },
  { title: "Scotland and Northern Ireland", yearGroups: [...createSeries("P", 7), ...createSeries("S", 6)] },
];

/** `value` is empty when no year group is set. */
export function YearGroupField({ value, onChange }: { value: string; onChange: (value: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectYearGroup(yearGroup: string): void {
    onChange(yearGroup);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField label="Year group" valueText={value || undefined} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Year group" onClose={() => setIsOpen(false)}>
        {SYSTEMS.map(({ title, yearGroups }) => (
          <Section key={title} title={title}>
            <ChipGrid>
              {yearGroups.map((yearGroup) => (
                <Chip
                  key={yearGroup}
                  role="radio"
                  isStretched
                  label={yearGroup}
                  isSelected={yearGroup === value}
                  onPress={() => selectYearGroup(yearGroup)}
                />
              ))}
            </ChipGrid>
          </Section>
        ))}
        {value ? <Button label="No year group" variant="text" size="md" onPress={() => selectYearGroup("")} /> : null}
      </Sheet>
    </>
  );
}
