import type { ColourRole } from "./tokens";
import { useTheme } from "./useTheme";

const toneRoles = {
  default: "text",
  muted: "textMuted",
  primary: "primary",
  danger: "danger",
  onPrimary: "onPrimary",
  onDanger: "onDanger",
  inverse: "background",
} as const satisfies Record<string, ColourRole>;

export type Tone = keyof typeof toneRoles;

export interface ToneProps {
  tone?: Tone;
  /** A child's stored colour. Takes precedence over `tone`. */
  childColour?: string;
}

/** The foreground colour of text or an icon. */
export function useToneColour({ tone = "default", childColour }: ToneProps): string {
  const { palette, getChildColour } = useTheme();
  return childColour ? getChildColour(childColour).solid : palette[toneRoles[tone]];
}
