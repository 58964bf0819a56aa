import { createEmitter } from "./emitter";

export function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  const fake = {
    isOnline: true,
    setOnline(isOnline: boolean): void {
      fake.isOnline = isOnline;
      changes.emit(isOnline);
    },
    subscribe(listener: (isOnline: boolean) => void): () => void {
      listener(fake.isOnline);
      return changes.subscribe(listener);
    },
  };
  return fake;
}
