import { z } from "zod";

/** Trimmed text of at most `maxLength` characters. */
export function createOptionalTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email("Enter an email address, like name@example.com."));

export const emailFormSchema = z.object({ email: emailSchema });

export const emailInputProps = {
  label: "Email address",
  placeholder: "name@example.com",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;
