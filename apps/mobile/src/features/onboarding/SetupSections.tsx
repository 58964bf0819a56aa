import { Button, Card, Section } from "@bookbag/ui";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";

import { getNextKeyProps } from "../../forms/focus";
import { ChildFields } from "../household/ChildFields";
import { createChildValues, MAX_CHILD_COUNT, MAX_SCHOOL_COUNT } from "../household/schemas";
import { SchoolFields } from "../household/SchoolFields";
import { createSchoolDraft, type SetupValues } from "./setupForm";

export function ChildDrafts() {
  const { control, getValues } = useFormContext<SetupValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "children" });
  const schoolOptions = useWatch({ control, name: "schools" }).map(({ draftId, name }, index) => ({
    value: draftId,
    label: name.trim() || `School ${index + 1}`,
  }));
  const addChild = () =>
    append(createChildValues(getValues("children"), getValues("schools.0.draftId")), {
      focusName: `children.${fields.length}.firstName`,
    });

  return (
    <Section title="Children">
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <ChildFields prefix={`children.${index}.`} schoolOptions={schoolOptions} />
          {fields.length > 1 && (
            <Button label="Remove this child" variant="dangerText" size="md" onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      {fields.length < MAX_CHILD_COUNT && (
        <Button label="Add another child" icon="add" variant="text" size="md" onPress={addChild} />
      )}
    </Section>
  );
}

export function SchoolDrafts() {
  const { control, getValues, setValue, setFocus } = useFormContext<SetupValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "schools" });

  function removeSchool(index: number): void {
    const removedId = getValues(`schools.${index}.draftId`);
    const replacementId = getValues(`schools.${index === 0 ? 1 : 0}.draftId`);
    getValues("children").forEach(({ schoolId }, childIndex) => {
      if (schoolId === removedId) setValue(`children.${childIndex}.schoolId`, replacementId);
    });
    remove(index);
  }

  return (
    <Section title="Schools">
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <SchoolFields
            prefix={`schools.${index}.`}
            nameFocusProps={getNextKeyProps(() => setFocus("children.0.firstName"))}
          />
          {fields.length > 1 && (
            <Button label="Remove this school" variant="dangerText" size="md" onPress={() => removeSchool(index)} />
          )}
        </Card>
      ))}
      {fields.length < MAX_SCHOOL_COUNT && (
        <Button
          label="Add another school"
          icon="add"
          variant="text"
          size="md"
          onPress={() => append(createSchoolDraft(), { focusName: `schools.${fields.length}.name` })}
        />
      )}
    </Section>
  );
}
