/** "1 item", "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** "Amy", "Amy and Leo", "Amy, Leo and Sam". Hermes has no `Intl.ListFormat`. */
export function formatList(parts: readonly string[]): string {
  return parts.length <= 1 ? parts.join("") : `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}

/** "“Sports day”" for one item, "3 items" for several. */
export function formatItemsName(items: readonly { title: string }[]): string {
  return items.length === 1 ? `“${items[0]?.title}”` : formatCount(items.length, "item");
}
