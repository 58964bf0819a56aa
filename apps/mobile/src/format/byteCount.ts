const BYTES_PER_KB = 1024;

/** "240 KB", "1.5 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.max(Math.round(byteCount / BYTES_PER_KB), 1);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KB).toFixed(1)} MB`;
}
