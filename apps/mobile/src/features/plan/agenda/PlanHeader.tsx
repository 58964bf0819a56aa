import { Chip, ChipGroup, IconButton, LargeTitleHeader, SearchHeader, WeekStrip } from "@bookbag/ui";

import { formatDate } from "../../../format/dates";
import { useHousehold } from "../../household/useHousehold";
import type { Agenda } from "./useAgenda";

export function PlanHeader({ agenda, onAdd }: { agenda: Agenda; onAdd: () => void }) {
  const { household, isReadOnly } = useHousehold();
  const { children } = household;
  const { searchText, setSearchText, childId, setChildId, isPlanEmpty } = agenda;

  return (
    <>
      {searchText === undefined ? (
        <>
          <LargeTitleHeader
            title={formatDate(agenda.selectedDay, "month")}
            actions={
              <>
                {!isPlanEmpty && <IconButton icon="search" label="Search" onPress={() => setSearchText("")} />}
                <IconButton icon="add" label="Add" variant="primary" isDisabled={isReadOnly} onPress={onAdd} />
              </>
            }
          />
          <WeekStrip weeks={agenda.weeks} selectedDate={agenda.selectedDay} onSelectDate={agenda.selectDay} />
        </>
      ) : (
        <SearchHeader
          label="Search the plan"
          value={searchText}
          onChangeText={setSearchText}
          onClose={() => setSearchText(undefined)}
        />
      )}
      {children.length > 1 && !isPlanEmpty && (
        <ChipGroup isScrollable>
          <Chip role="radio" label="Everyone" isSelected={!childId} onPress={() => setChildId(undefined)} />
          {children.map(({ id, firstName, colour }) => (
            <Chip
              key={id}
              role="radio"
              label={firstName}
              childColour={colour}
              isSelected={id === childId}
              onPress={() => setChildId(id)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
