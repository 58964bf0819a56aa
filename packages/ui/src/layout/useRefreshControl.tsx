import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "../theme/useTheme";

/** Owns the spinner's state, so that a background refetch never shows it. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { palette } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
