import { z } from "zod";

import type { SecureStorageService } from "../services/storage";

const KEY = "session";
const schema = z.object({ version: z.literal(1), userId: z.string(), refreshToken: z.string() });

export type StoredSession = Omit<z.infer<typeof schema>, "version">;

export async function readStoredSession(storage: SecureStorageService): Promise<StoredSession | null> {
  const text = await storage.getItem(KEY);
  return text === null ? null : schema.parse(JSON.parse(text));
}

export function writeStoredSession(
  storage: Pick<SecureStorageService, "setItem">,
  session: StoredSession,
): Promise<void> {
  return storage.setItem(
    KEY,
    JSON.stringify({ version: 1, userId: session.userId, refreshToken: session.refreshToken }),
  );
}

export function deleteStoredSession(storage: SecureStorageService): Promise<void> {
  return storage.removeItem(KEY);
}
