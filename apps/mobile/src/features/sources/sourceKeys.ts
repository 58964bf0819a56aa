/** A `sources` live update invalidates `all`. */
export const sourceKeys = {
  all: ["sources"],
  list: ["sources", "list"],
  detail: (sourceId: string) => ["sources", "detail", sourceId],
  /** Outside `all`, because a file never changes. */
  file: (fileId: string) => ["source-file", fileId],
} as const;
