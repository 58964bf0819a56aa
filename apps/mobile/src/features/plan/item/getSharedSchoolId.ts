import type { Household } from "@bookbag/api";

/** The school that all of `childIds` attend, or null when there is not exactly one. */
export function getSharedSchoolId(childIds: readonly string[], { children }: Household): string | null {
  const [schoolId = null, ...others] = new Set(
    children.filter(({ id }) => childIds.includes(id)).map((child) => child.schoolId),
  );
  return others.length === 0 ? schoolId : null;
}
