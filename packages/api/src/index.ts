export { createApi, type Api } from "./api";
export type { ClientOptions, HttpAdapter, TokenStore } from "./client";
export { ApiError, hasErrorCode } from "./error";
export type * from "./types";
