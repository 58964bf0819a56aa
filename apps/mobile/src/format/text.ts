/** "1 item", "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** "Amy", "Amy and Leo", "Amy, Leo and Sam". Hermes has no `Intl.ListFormat`. */
export function formatList(parts: readonly string[]): string {
  return parts.length <= 1 ? parts.join("") : `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}
