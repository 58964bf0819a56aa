export { createApi, type Api } from "./api";
export type { ClientOptions, HttpAdapter, TokenStore } from "./client";
export { ApiError, hasErrorCode, type ApiErrorCode } from "./error";
export type * from "./schema";
