import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Button } from "../controls/Button";
import { IconTile, type IconTileProps } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Text } from "../text/Text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: IconTileProps["tone"];
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-lg px-lg py-xxl">
      <IconTile name={icon} size="xl" tone={tone} />
      <View className="max-w-[320px] gap-sm">
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="mt-sm w-full max-w-[300px] gap-sm">{children}</View> : null}
    </View>
  );
}

export interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  message = "Something went wrong on our side. Nothing has been lost.",
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState icon="alert" tone="danger" title="That didn’t load" message={message}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

/** For a screen that has nothing cached. */
export function OfflineState() {
  return (
    <EmptyState icon="offline" tone="muted" title="You’re offline" message="This will load when you’re back online." />
  );
}
