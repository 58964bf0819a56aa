import Constants from "expo-constants";
import { z } from "zod";

const extraSchema = z.object({
  apiUrl: z.string(),
  isCrashReportingEnabled: z.boolean(),
  googleClientIds: z.object({ webClientId: z.string(), iosClientId: z.string() }).optional(),
});

/** The `extra` field of app.config.ts. */
export type ExtraConfig = z.infer<typeof extraSchema>;

export function readConfig(): ExtraConfig & { appVersion: string } {
  return { ...extraSchema.parse(Constants.expoConfig?.extra), appVersion: Constants.expoConfig?.version ?? "" };
}
