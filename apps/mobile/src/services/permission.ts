/** `denied` means that the system will not prompt again, so only its Settings app can grant access. */
export type PermissionState = "granted" | "undetermined" | "denied";
