import { IconTile, ListRow, type ListRowProps } from "@bookbag/ui";

import { useHousehold } from "./useHousehold";

/** The last row of a list, which adds to it. */
export function AddRow(props: Pick<ListRowProps, "title" | "onPress">) {
  const { isReadOnly } = useHousehold();
  return <ListRow {...props} leading={<IconTile name="add" />} tone="primary" isDisabled={isReadOnly} />;
}
