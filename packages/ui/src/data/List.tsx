import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native-css/components";

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A surface for rows, with a divider between each two. */
export function List({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
