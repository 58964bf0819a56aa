import type { PermissionState } from "@bookbag/mobile/src/services/permission";

export class FakePermission {
  /** What the user answers when the system prompts. */
  promptAnswer: PermissionState = "granted";
  promptCount = 0;

  constructor(public permission: PermissionState) {}

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === "undetermined") {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }
}
