import type { CrashReportingService } from "@bookbag/mobile/src/services/crashReporting";
import type { SharingService, TextFile } from "@bookbag/mobile/src/services/system";

export function createFakeSharing() {
  const fake = {
    copiedText: null as string | null,
    sharedText: null as string | null,
    sharedFile: null as TextFile | null,
    copyText: async (text: string) => void (fake.copiedText = text),
    readCopiedText: async (): Promise<string> => fake.copiedText ?? "",
    shareText: async (text: string) => void (fake.sharedText = text),
    shareFile: async (file: TextFile) => void (fake.sharedFile = file),
  };
  return fake satisfies SharingService;
}

export function createFakeCrashReporting(): CrashReportingService & { reports: Error[] } {
  const reports: Error[] = [];
  return { reports, recordError: (error) => void reports.push(error) };
}
