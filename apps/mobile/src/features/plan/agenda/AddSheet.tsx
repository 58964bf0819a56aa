import { IconTile, List, ListRow, Section, Sheet, type IconName } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import type { LocalDate } from "../../../format/dates";
import { useHousehold } from "../../household/useHousehold";

const OPTIONS = [
  { route: "SnapLetter", icon: "camera", title: "Snap a letter", subtitle: "Take a photo or pick one" },
  { route: "PasteText", icon: "text", title: "Paste or type", subtitle: "From the class chat or the school’s app" },
  { route: "ItemEditor", icon: "edit", title: "Add by hand", subtitle: "An event, a deadline or a to-do" },
] as const satisfies { route: string; icon: IconName; title: string; subtitle: string }[];

export interface AddSheetProps {
  isOpen: boolean;
  /** The day that an item added by hand starts with. */
  day?: LocalDate;
  /** The child that an item added by hand starts with. */
  childId?: string;
  onClose: () => void;
}

export function AddSheet({ isOpen, day, childId, onClose }: AddSheetProps) {
  const navigation = useNavigation();
  const { inboundAddress } = useHousehold().household;

  function openRoute(route: (typeof OPTIONS)[number]["route"] | "ForwardingAddress") {
    onClose();
    if (route === "ItemEditor") navigation.navigate(route, { date: day, childId });
    else navigation.navigate(route);
  }

  return (
    <Sheet isOpen={isOpen} title="Add to the plan" onClose={onClose}>
      <List>
        {OPTIONS.map(({ route, icon, title, subtitle }) => (
          <ListRow
            key={route}
            leading={<IconTile name={icon} />}
            title={title}
            subtitle={subtitle}
            onPress={() => openRoute(route)}
          />
        ))}
      </List>
      <Section title="Got an email from school?">
        <List>
          <ListRow
            leading={<IconTile name="mail" />}
            title="Forward it to"
            subtitle={inboundAddress}
            onPress={() => openRoute("ForwardingAddress")}
          />
        </List>
      </Section>
    </Sheet>
  );
}
