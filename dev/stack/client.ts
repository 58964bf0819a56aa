/** Uses the server as a parent does: through the public API and inbound SMTP. */
import { createApi, type Api, type Session } from "@bookbag/api";
import { createTransport, type SendMailOptions } from "nodemailer";

import type { Mailbox } from "./mailbox";
import { LOOPBACK } from "./ports";

type Tokens = Partial<Pick<Session, "accessToken" | "refreshToken">>;

function createSessionApi(apiUrl: string, tokens: Tokens = {}): Api {
  return createApi({
    baseUrl: apiUrl,
    tokens: {
      getAccessToken: () => tokens.accessToken ?? null,
      getRefreshToken: () => tokens.refreshToken ?? null,
      save: async (session) => void (tokens = session),
      expire: async () => void (tokens = {}),
    },
  });
}

export async function signInByEmail(apiUrl: string, mailbox: Mailbox, email: string): Promise<Api> {
  const api = createSessionApi(apiUrl);
  await api.requestSignInCode(email);
  return createSessionApi(apiUrl, await api.verifySignInCode(email, await mailbox.takeCode(email)));
}

export async function signInByRefreshToken(apiUrl: string, refreshToken: string): Promise<Api> {
  const api = createSessionApi(apiUrl, { refreshToken });
  await api.refreshAccessToken();
  return api;
}

/** Rejects with the server's reply if it refuses the message. */
export async function sendInboundMail(smtpPort: number, message: SendMailOptions): Promise<void> {
  await createTransport({ host: LOOPBACK, port: smtpPort }).sendMail(message);
}
