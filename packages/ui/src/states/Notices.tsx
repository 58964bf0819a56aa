import { Banner } from "../data/Banner";

export function OfflineNotice({ message }: { message?: string }) {
  return <Banner icon="offline" tone="default" title="You’re offline" message={message} />;
}

export interface ReadOnlyNoticeProps {
  message?: string;
  /** Opens the paywall. */
  onPress: () => void;
}

export function ReadOnlyNotice({ message = "Subscribe to make changes again.", onPress }: ReadOnlyNoticeProps) {
  return <Banner icon="lock" tone="default" title="Your plan is read-only" message={message} onPress={onPress} />;
}
