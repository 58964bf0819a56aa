import { Icon } from "../data/Icon";
import type { IconName } from "../data/icons";
import { Touchable } from "./Touchable";

const variants = {
  surface: { className: "bg-surface", tone: "default" },
  primary: { className: "bg-primary", tone: "onPrimary" },
  plain: { className: "", tone: "muted" },
} as const;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
}

export function IconButton({ icon, variant = "surface", ...props }: IconButtonProps) {
  const { className, tone } = variants[variant];
  return (
    <Touchable {...props} className={`size-target items-center justify-center rounded-pill ${className}`}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
