/** The real server on free ports, with a database and a mailbox of its own. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { sendInboundMail, signInByEmail } from "./client";
import { createTemporaryDatabase } from "./database";
import { startMailbox } from "./mailbox";
import { findFreePort, LOOPBACK } from "./ports";
import { stopProcess } from "./process";
import { startServer, type ServerOptions } from "./server";

export type TemporaryBackend = Awaited<ReturnType<typeof startTemporaryBackend>>;

export async function startTemporaryBackend(
  executable: string,
  environment?: ServerOptions["environment"],
  logFileDescriptor?: number,
) {
  const database = await createTemporaryDatabase();
  const options: ServerOptions = {
    databaseUrl: database.url,
    fileDirectory: await mkdtemp(path.join(tmpdir(), "bookbag-files-")),
    httpPort: await findFreePort(),
    inboundSmtpPort: await findFreePort(),
    relayPort: await findFreePort(),
    environment,
    logFileDescriptor,
  };
  const mailbox = await startMailbox(options.relayPort);
  const server = await startServer(executable, options);
  const apiUrl = `http://${LOOPBACK}:${options.httpPort}`;
  return {
    apiUrl,
    options,
    server,
    mailbox,
    signIn: (email: string) => signInByEmail(apiUrl, mailbox, email),
    sendMail: sendInboundMail.bind(null, options.inboundSmtpPort),
    async stop(): Promise<void> {
      await stopProcess(server);
      await mailbox.stop();
      await database.drop();
      await rm(options.fileDirectory, { recursive: true });
    },
  };
}
