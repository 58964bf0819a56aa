import { Card } from "@bookbag/ui";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import type { StackScreenProps } from "../../navigation/types";
import { useApi } from "../../session/context";
import { ChildFields } from "./ChildFields";
import { EditorScreen } from "./EditorScreen";
import { childSchema, createChildValues } from "./schemas";
import { useHousehold } from "./useHousehold";

export function ChildEditorScreen({ route }: StackScreenProps<"ChildEditor">) {
  const api = useApi();
  const { children, schools } = useHousehold().household;
  const childId = route.params?.childId;
  const child = children.find(({ id }) => id === childId);
  const form = useForm({
    resolver: zodResolver(childSchema),
    defaultValues: child
      ? { ...child, yearGroup: child.yearGroup ?? "", className: child.className ?? "" }
      : createChildValues(children, schools[0]?.id ?? ""),
  });

  return (
    <EditorScreen
      title={childId ? "Edit child" : "Add a child"}
      form={form}
      save={(input) => (childId ? api.updateChild(childId, input) : api.createChild(input))}
      removal={
        child && {
          name: child.firstName,
          consequence: `Anything in the plan that is only for ${child.firstName} goes back to Needs review.`,
          remove: () => api.deleteChild(child.id),
        }
      }
    >
      <Card>
        <ChildFields
          nameFocusProps={{ autoFocus: !childId }}
          schoolOptions={schools.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </Card>
    </EditorScreen>
  );
}
