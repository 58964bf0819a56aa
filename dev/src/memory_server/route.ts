import type { ErrorCode, Household } from "@bookbag/api";

import type { Database } from "./database";

export interface RouteContext<Body> {
  database: Database;
  /** The values of the path's `:name` segments. */
  params: Record<string, string>;
  query: URLSearchParams;
  body: Body;
}

/** Returns the response body, or nothing for a 204. Annotate the parameter to type the request body. */
export type RouteHandler = (context: RouteContext<never>) => unknown;

/** Keyed by method and path, such as "PATCH /items/:id". */
export type Routes = Record<string, RouteHandler>;

/** Throw it from a handler to answer with an error. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`Route failed with code ${code} and status ${status}`);
  }
}

export function requireHousehold(database: Database): Household {
  if (!database.household) throw new RouteError(403, "no_household");
  return database.household;
}

export function findById<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new RouteError(404, "not_found");
  return row;
}

export function deleteById(rows: { id: string }[], id: string | undefined): void {
  rows.splice(rows.indexOf(findById(rows, id)), 1);
}
