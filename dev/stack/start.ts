/** `npm run dev`: the server, MailDev and Expo, with a demo household. */
import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";

import { runCommand } from "./command";
import { DATABASE_URL, ensureDatabase } from "./database";
import { startMailbox } from "./mailbox";
import { ROOT_DIRECTORY } from "./paths";
import { checkPortIsFree } from "./ports";
import { stopProcess } from "./process";
import { findDemoAddress, seedDemoHousehold } from "./seed";
import { buildServer, startServer } from "./server";
import { API_URL, OWNER_EMAIL, PARTNER_EMAIL, PORTS } from "./settings";

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(children.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

/** The stack stops as a whole if one of its processes exits. */
function superviseProcess(child: ChildProcess): void {
  children.push(child);
  child.once("exit", (exitCode) => void stopAll(exitCode ?? 1));
}

function startExpo(): ChildProcess {
  const args = [require.resolve("expo/bin/cli"), "start", "--dev-client", "--offline", "--port", String(PORTS.expo)];
  return spawn(process.execPath, args, {
    cwd: path.join(ROOT_DIRECTORY, "dev"),
    stdio: ["ignore", "inherit", "inherit"],
  });
}

runCommand(async () => {
  process.on("SIGINT", () => void stopAll(0));
  process.on("SIGTERM", () => void stopAll(0));
  for (const port of Object.values(PORTS)) await checkPortIsFree(port);
  await ensureDatabase();

  const executable = await buildServer();
  const mailbox = await startMailbox(PORTS.mailboxSmtp, PORTS.mailboxWeb);
  superviseProcess(
    await startServer(executable, {
      databaseUrl: DATABASE_URL,
      fileDirectory: path.join(ROOT_DIRECTORY, ".data/files"),
      httpPort: PORTS.api,
      inboundSmtpPort: PORTS.inboundSmtp,
      relayPort: PORTS.mailboxSmtp,
      environment: { CORS_ORIGINS: `http://localhost:${PORTS.expo},http://127.0.0.1:${PORTS.expo}`, ...process.env },
    }),
  );
  const forwardingAddress = (await findDemoAddress()) ?? (await seedDemoHousehold(mailbox));
  mailbox.onMail((mail) => console.log(`Mail to ${mail.to[0]?.address}: ${mail.subject}`));
  superviseProcess(startExpo());

  console.log(`
Bookbag is running. Ctrl-C stops it.

  App          http://localhost:${PORTS.expo} (a development build, or the browser preview)
  API          ${API_URL}
  Test login   ${OWNER_EMAIL} (owner) or ${PARTNER_EMAIL}
  Codes        printed here, and in MailDev at http://localhost:${PORTS.mailboxWeb}
  Forward to   ${forwardingAddress} on SMTP port ${PORTS.inboundSmtp}, or: npm run dev:forward -- FILE.eml
`);
});
