export function createFakeHaptics() {
  const played: ("success" | "selection")[] = [];
  return {
    played,
    playSuccess: (): void => void played.push("success"),
    playSelection: (): void => void played.push("selection"),
  };
}
