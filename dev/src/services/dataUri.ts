export function encodeDataUri(content: string | Uint8Array, contentType: string): string {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return `data:${contentType};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))}`;
}

export function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(uri.slice(uri.indexOf(",") + 1)), (character) => character.charCodeAt(0));
}
