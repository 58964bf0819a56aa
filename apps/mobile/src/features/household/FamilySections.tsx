import { Avatar, IconTile, List, ListRow, Section } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { AddRow } from "./AddRow";
import { MAX_CHILD_COUNT, MAX_SCHOOL_COUNT } from "./schemas";
import { useHousehold } from "./useHousehold";
import { describeFeed } from "./wording";

export function ChildrenSection() {
  const navigation = useNavigation();
  const { children, schools } = useHousehold().household;
  return (
    <Section title="Children">
      <List>
        {children.map((child) => (
          <ListRow
            key={child.id}
            leading={<Avatar name={child.firstName} childColour={child.colour} />}
            title={child.firstName}
            subtitle={[child.yearGroup, child.className, schools.find(({ id }) => id === child.schoolId)?.name]
              .filter(Boolean)
              .join(" · ")}
            onPress={() => navigation.navigate("ChildEditor", { childId: child.id })}
          />
        ))}
        {children.length < MAX_CHILD_COUNT && schools.length > 0 && (
          <AddRow title="Add a child" onPress={() => navigation.navigate("ChildEditor")} />
        )}
        {schools.length === 0 && <ListRow title="No children yet" subtitle="Add their school first." />}
      </List>
    </Section>
  );
}

export function SchoolsSection() {
  const navigation = useNavigation();
  const { schools } = useHousehold().household;
  return (
    <Section title="Schools">
      <List>
        {schools.map((school) => (
          <ListRow
            key={school.id}
            leading={<IconTile name="school" tone={school.feedError ? "danger" : "muted"} />}
            title={school.name}
            subtitle={describeFeed(school)}
            onPress={() => navigation.navigate("SchoolEditor", { schoolId: school.id })}
          />
        ))}
        {schools.length < MAX_SCHOOL_COUNT && (
          <AddRow title="Add a school" onPress={() => navigation.navigate("SchoolEditor")} />
        )}
      </List>
    </Section>
  );
}
