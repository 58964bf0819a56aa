import type { Household, PlanItem } from "@bookbag/api";

import { getItemChildren } from "../item/itemDetails";

/** Ignores case, accents and apostrophes, so "parents evening" finds "Parents’ evening". */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'‘’]/g, "")
    .toLowerCase();
}

/** The items that contain every word of `searchText`. */
export function searchItems(items: readonly PlanItem[], searchText: string, household: Household): readonly PlanItem[] {
  const words = normalizeText(searchText)
    .split(/[\s-]+/)
    .filter(Boolean);
  if (words.length === 0) return items;

  return items.filter((item) => {
    const schoolName = household.schools.find(({ id }) => id === item.schoolId)?.name;
    const childNames = getItemChildren(item, household).map(({ firstName }) => firstName);
    const text = normalizeText([item.title, item.notes, item.location, schoolName, ...childNames].join(" "));
    return words.every((word) => text.includes(word));
  });
}
