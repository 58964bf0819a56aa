/** Uses the server as a parent does: through the public API and inbound SMTP. */
import { createApi, type Api, type Session } from "@bookbag/api";
import { createTransport, type SendMailOptions } from "nodemailer";

import type { Mailbox } from "./mailbox";
import { LOOPBACK } from "./ports";

export async function signInByEmail(apiUrl: string, mailbox: Mailbox, email: string): Promise<Api> {
  let session: Session | null = null;
  const api = createApi({
    baseUrl: apiUrl,
    tokens: {
      getAccessToken: () => session?.accessToken ?? null,
      getRefreshToken: () => session?.refreshToken ?? null,
      save: async (newSession) => void (session = newSession),
      expire: async () => void (session = null),
    },
  });
  await api.requestSignInCode(email);
  session = await api.verifySignInCode(email, await mailbox.takeCode(email));
  return api;
}

/** Rejects with the server's reply if it refuses the message. */
export async function sendInboundMail(smtpPort: number, message: SendMailOptions): Promise<void> {
  await createTransport({ host: LOOPBACK, port: smtpPort }).sendMail(message);
}
