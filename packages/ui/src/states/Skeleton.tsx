import { View } from "react-native-css/components";

import { List } from "../data/List";

const titleWidthClasses = ["w-[70%]", "w-[50%]", "w-[60%]"];

/** Placeholder sections of rows, shown while a screen's first data loads. */
export function Skeleton({ rowCounts = [2, 3] }: { rowCounts?: number[] }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-xl">
      {rowCounts.map((rowCount, sectionIndex) => (
        <View key={sectionIndex} className="gap-md">
          <View className="ml-xs h-[14px] w-[120px] rounded-pill bg-border" />
          <List>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <View key={rowIndex} className="min-h-row flex-row items-center gap-md px-[14px]">
                <View className="size-[36px] rounded-tile bg-border" />
                <View className="flex-1 gap-sm">
                  <View
                    className={`h-md rounded-pill bg-border ${titleWidthClasses[rowIndex % titleWidthClasses.length]}`}
                  />
                  <View className="h-[10px] w-[35%] rounded-pill bg-border opacity-60" />
                </View>
              </View>
            ))}
          </List>
        </View>
      ))}
    </View>
  );
}
