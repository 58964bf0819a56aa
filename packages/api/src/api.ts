import { createClient, type ClientOptions } from "./client";
import type * as Schema from "./schema";

/** Up to 10 MB on a mobile connection does not fit the default timeout. */
const TRANSFER_TIMEOUT_MS = 120_000;

export type Api = ReturnType<typeof createApi>;

/** One function for each route. Each rejects with an `ApiError`. */
export function createApi(options: ClientOptions) {
  const { send, sendPublic, getAccessToken, refreshAccessToken } = createClient(options);
  const get = <Body>(url: string, params?: object) => send<Body>({ url, params });
  const getText = (url: string) => send<string>({ url, responseType: "text" });
  const post = <Body = void>(url: string, data?: object) => send<Body>({ method: "POST", url, data });
  const postPublic = <Body = void>(url: string, data: object) => sendPublic<Body>({ method: "POST", url, data });
  const put = <Body>(url: string, data: object) => send<Body>({ method: "PUT", url, data });
  const patch = <Body>(url: string, data: object) => send<Body>({ method: "PATCH", url, data });
  const remove = (url: string, params?: object) => send({ method: "DELETE", url, params });

  return {
    liveUrl: `${options.baseUrl.replace(/^http/, "ws")}/live`,
    getAccessToken,
    refreshAccessToken,

    getProviders: () => sendPublic<Schema.Providers>({ url: "/auth/providers" }),
    requestSignInCode: (email: string) => postPublic("/auth/email", { email }),
    verifySignInCode: (email: string, code: string) => postPublic<Schema.Session>("/auth/verify", { email, code }),
    signInWithIdentity: (provider: keyof Schema.Providers, identity: Schema.IdentitySignIn) =>
      postPublic<Schema.Session>(`/auth/${provider}`, identity),
    signOut: (refreshToken: string) => postPublic("/auth/sign-out", { refreshToken }),

    getAccount: () => get<Schema.Account>("/me"),
    deleteAccount: () => remove("/me"),
    requestAddressCode: (email: string) => post("/me/addresses", { email }),
    verifyAddress: (email: string, code: string) => post<Schema.Account>("/me/addresses/verify", { email, code }),
    removeAddress: (email: string) => post<Schema.Account>("/me/addresses/remove", { email }),

    createHousehold: (household: Schema.NewHousehold) => post<Schema.Household>("/households", household),
    getHousehold: () => get<Schema.Household>("/household"),
    updateHousehold: (changes: Schema.HouseholdEdit) => patch<Schema.Household>("/household", changes),
    deleteHousehold: () => remove("/household"),
    updateMembership: (changes: Schema.MembershipEdit) => patch<Schema.Household>("/household/membership", changes),
    leaveHousehold: () => remove("/household/membership"),
    transferOwnership: (memberId: string) => post<Schema.Household>("/household/owner", { memberId }),
    removeMember: (memberId: string) => remove(`/members/${memberId}`),
    answerYearRollover: (accept: boolean) => post<Schema.Household>("/household/year-rollover", { accept }),
    exportHouseholdJson: () => getText("/household/export"),
    exportPlanIcs: () => getText("/household/export.ics"),

    createChild: (child: Schema.ChildInput) => post<Schema.Child>("/children", child),
    updateChild: (id: string, child: Schema.ChildInput) => put<Schema.Child>(`/children/${id}`, child),
    deleteChild: (id: string) => remove(`/children/${id}`),
    createSchool: (school: Schema.SchoolInput) => post<Schema.School>("/schools", school),
    updateSchool: (id: string, school: Schema.SchoolInput) => put<Schema.School>(`/schools/${id}`, school),
    deleteSchool: (id: string) => remove(`/schools/${id}`),
    refreshFeed: (schoolId: string) => post<Schema.School>(`/schools/${schoolId}/feed-refresh`),

    createInvite: (invite: Schema.NewInvite) => post<Schema.Invite>("/invites", invite),
    resendInvite: (id: string) => post<Schema.Invite>(`/invites/${id}/resend`),
    revokeInvite: (id: string) => remove(`/invites/${id}`),
    acceptInvite: (acceptance: Schema.InviteAcceptance) => post<Schema.Household>("/invites/accept", acceptance),

    submitTransaction: (signedTransaction: string) =>
      post<Schema.Household>("/billing/transactions", { signedTransaction }),

    getPlan: (from?: string) => get<Schema.Plan>("/plan", { from }),
    getItem: (id: string) => get<Schema.PlanItem>(`/items/${id}`),
    createItem: (item: Schema.NewItem) => post<Schema.PlanItem>("/items", item),
    updateItem: (id: string, edit: Schema.ItemEdit) => patch<Schema.PlanItem>(`/items/${id}`, edit),

    listSources: (cursor?: string | null) => get<Schema.SourcePage>("/sources", { cursor }),
    getSource: (id: string) => get<Schema.SourceDetail>(`/sources/${id}`),
    retrySource: (id: string) => post<Schema.Source>(`/sources/${id}/retry`),
    deleteSource: (id: string, deleteItems: boolean) => remove(`/sources/${id}`, { deleteItems }),
    /** `onProgress` receives the uploaded fraction, from 0 to 1. */
    createSource: (form: FormData, onProgress?: (fraction: number) => void) =>
      send<Schema.Source>({
        method: "POST",
        url: "/sources",
        data: form,
        // Without this header axios labels the body as URL-encoded, which Android's networking rejects.
        headers: { "Content-Type": "multipart/form-data" },
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      }),
    getSourceFile: (sourceId: string, fileId: string) =>
      send<ArrayBuffer>({
        url: `/sources/${sourceId}/files/${fileId}`,
        responseType: "arraybuffer",
        timeout: TRANSFER_TIMEOUT_MS,
      }),

    registerDevice: (device: Schema.DeviceRegistration) => post("/devices", device),
    getReminders: () => get<Schema.ReminderSchedule>("/reminders"),

    askQuestion: (text: string) => post<Schema.Question>("/ask", { text }),
    getQuestions: () => get<Schema.QuestionHistory>("/questions"),
  };
}
