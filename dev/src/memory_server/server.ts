import type { ErrorBody, ErrorCode, Topic } from "@bookbag/api";
import { match } from "path-to-regexp";

import type { Database } from "./database";
import { RouteError, type RouteHandler, type Routes } from "./route";
import { routes as defaultRoutes } from "./routes";

export interface MemoryRequest {
  method: string;
  /** The path and the query string. */
  url: string;
  body?: unknown;
}

export interface MemoryResponse {
  status: number;
  body?: unknown;
}

/** Stores and returns data for the app's tests and screenshots. The business rules are the real server's alone. */
export class MemoryServer {
  private readonly routes: Routes = { ...defaultRoutes };
  private readonly requests: { route: string; body: unknown }[] = [];
  private readonly liveListeners = new Set<(message: string) => void>();

  constructor(readonly database: Database) {}

  /** Replaces the handler of `route`, such as "GET /plan". Returns a function that puts the default back. */
  override(route: string, handler: RouteHandler): () => void {
    const defaultHandler = defaultRoutes[route];
    if (!defaultHandler) throw new Error(`Unknown route "${route}"`);
    this.routes[route] = handler;
    return () => void (this.routes[route] = defaultHandler);
  }

  failRoute(route: string, status = 500, code: ErrorCode = "internal_error"): () => void {
    return this.override(route, () => Promise.reject(new RouteError(status, code)));
  }

  /** Makes `route` never answer, for a loading state. */
  stallRoute(route: string): () => void {
    return this.override(route, () => new Promise(() => undefined));
  }

  /** The body of each request that `route` received, oldest first. */
  getRequestBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  /** Sends a live update, as a change by another member would. */
  publish(...topics: Topic[]): void {
    this.liveListeners.forEach((listener) => listener(JSON.stringify({ type: "changed", topics })));
  }

  /** Connects a live-update client. Returns the function that disconnects it. */
  connect(listener: (message: string) => void): () => void {
    this.liveListeners.add(listener);
    listener(JSON.stringify({ type: "ready" }));
    return () => void this.liveListeners.delete(listener);
  }

  async handle({ method, url, body }: MemoryRequest): Promise<MemoryResponse> {
    const [path = "", queryString] = url.split("?");
    for (const [route, handler] of Object.entries(this.routes)) {
      const [routeMethod, pattern = ""] = route.split(" ");
      const result = routeMethod === method && match<Record<string, string>>(pattern)(path);
      if (!result) continue;
      this.requests.push({ route, body });
      try {
        const query = new URLSearchParams(queryString);
        const responseBody = await handler({
          database: this.database,
          params: result.params,
          query,
          body: body as never,
        });
        return { status: responseBody === undefined ? 204 : 200, body: responseBody };
      } catch (error) {
        if (!(error instanceof RouteError)) throw error;
        const errorBody: ErrorBody = { code: error.code, message: error.message, requestId: "memory" };
        return { status: error.status, body: errorBody };
      }
    }
    throw new Error(`No route matches ${method} ${path}`);
  }
}
