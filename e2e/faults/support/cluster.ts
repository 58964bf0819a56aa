/** Two real server processes that share one database, one file directory and one mail relay. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { sendInboundMail, signInByEmail } from "@bookbag/dev/stack/client";
import { createTemporaryDatabase, queryDatabase } from "@bookbag/dev/stack/database";
import { startMailbox, type Mailbox } from "@bookbag/dev/stack/mailbox";
import { findFreePort, LOOPBACK } from "@bookbag/dev/stack/ports";
import { stopProcess } from "@bookbag/dev/stack/process";
import { buildServer, startServer, type ServerOptions } from "@bookbag/dev/stack/server";

import { startFaultProxy } from "./faultProxy";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
type SharedOptions = Omit<ServerOptions, "httpPort" | "inboundSmtpPort">;

/** Without `databaseUrl`, the cluster has a temporary database on the server that `DATABASE_URL` names. */
export async function startCluster(environment?: ServerOptions["environment"], databaseUrl?: string) {
  const executable = await buildServer("--quiet");
  const database = databaseUrl ? { url: databaseUrl, drop: async () => {} } : await createTemporaryDatabase();
  const mailboxPort = await findFreePort();
  const mailbox = await startMailbox(mailboxPort);
  const relay = await startFaultProxy(mailboxPort);
  const options: SharedOptions = {
    databaseUrl: database.url,
    fileDirectory: await mkdtemp(path.join(tmpdir(), "bookbag-files-")),
    relayPort: relay.port,
    // The faults are deliberate, so their warnings are shown only on request.
    environment: { LOG_FILTER: process.env.LOG_FILTER ?? "off", ...environment },
  };
  const servers = [
    await startClusterServer(executable, options, mailbox),
    await startClusterServer(executable, options, mailbox),
  ] as const;

  return {
    ...options,
    servers,
    mailbox,
    relay,
    query: (sql: string, values?: unknown[]) => queryDatabase(database.url, sql, values),
    /** `rows` is what follows FROM: a table name, with an optional WHERE clause. */
    async countRows(rows: string, values?: unknown[]): Promise<number> {
      return (await queryDatabase(database.url, `SELECT FROM ${rows}`, values)).length;
    },
    async stop(): Promise<void> {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      relay.stop();
      await mailbox.stop();
      await database.drop();
      await rm(options.fileDirectory, { recursive: true });
    },
  };
}

async function startClusterServer(executable: string, sharedOptions: SharedOptions, mailbox: Mailbox) {
  const options = { ...sharedOptions, httpPort: await findFreePort(), inboundSmtpPort: await findFreePort() };
  const apiUrl = `http://${LOOPBACK}:${options.httpPort}`;
  let child = await startServer(executable, options);
  return {
    apiUrl,
    httpPort: options.httpPort,
    signIn: (email: string) => signInByEmail(apiUrl, mailbox, email),
    sendMail: sendInboundMail.bind(null, options.inboundSmtpPort),
    getExitCode: () => child.exitCode,
    stop: (signal: NodeJS.Signals) => stopProcess(child, signal),
    /** Starts the stopped server again on the same ports. */
    async start(): Promise<void> {
      child = await startServer(executable, options);
    },
  };
}
