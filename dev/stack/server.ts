/** Builds and starts the Rust server with settings for this machine. */
import { execFile, spawn, type ChildProcess } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";
import { LOOPBACK } from "./ports";
import { isRunning } from "./process";
import { INBOUND_DOMAIN } from "./settings";
import { waitUntil } from "./wait";

export interface ServerOptions {
  databaseUrl: string;
  fileDirectory: string;
  httpPort: number;
  inboundSmtpPort: number;
  /** The port of the relay for outbound mail. */
  relayPort: number;
  /** Further settings, which replace the defaults here. */
  environment?: Partial<NodeJS.ProcessEnv>;
  /** An open file for the server's log, which otherwise goes to this process's stdout. */
  logFileDescriptor?: number;
}

/** Returns the path of the server's executable. Cargo's progress goes to stderr. */
export async function buildServer(...cargoArgs: string[]): Promise<string> {
  const args = ["build", "--locked", "--bin=bookbag-server", "--message-format=json-render-diagnostics", ...cargoArgs];
  const build = promisify(execFile)("cargo", args, { cwd: SERVER_DIRECTORY, maxBuffer: Infinity });
  build.child.stderr?.pipe(process.stderr);
  const stopBuild = () => build.child.kill();
  process.once("exit", stopBuild);
  const { stdout } = await build.catch((error: NodeJS.ErrnoException) => {
    throw new Error(error.code === "ENOENT" ? "cargo is not on PATH; install Rust" : "the server did not compile");
  });
  process.off("exit", stopBuild);
  const artifacts = stdout
    .trim()
    .split("\n")
    .map((line): { target?: { name: string }; executable?: string | null } => JSON.parse(line));
  const executable = artifacts.find((artifact) => artifact.target?.name === "bookbag-server")?.executable;
  if (!executable) throw new Error("cargo built no executable");
  return executable;
}

export function buildServerEnvironment(options: ServerOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    SECRET_KEY: "a-key-for-development-only-0123456789",
    HTTP_ADDRESS: `${LOOPBACK}:${options.httpPort}`,
    INBOUND_SMTP_ADDRESS: `${LOOPBACK}:${options.inboundSmtpPort}`,
    INBOUND_DOMAIN,
    TRUSTED_RELAYS: "127.0.0.0/8,::1/128",
    SMTP_URL: `smtp://${LOOPBACK}:${options.relayPort}`,
    MAIL_FROM: "Bookbag <hello@bookbag.example>",
    FILE_STORE: options.fileDirectory,
    BILLING_PUBLIC_KEY: readFileSync(path.join(ROOT_DIRECTORY, "dev/billing/public-key.pem"), "utf8"),
    LOG_FILTER: "warn",
    DATABASE_URL: options.databaseUrl,
    ...options.environment,
  };
}

/** Resolves once the server has migrated its database and is ready. */
export async function startServer(executable: string, options: ServerOptions): Promise<ChildProcess> {
  const child = spawn(executable, ["serve"], {
    env: buildServerEnvironment(options),
    stdio: ["ignore", options.logFileDescriptor ?? "inherit", "inherit"],
  });
  const stopServer = () => child.kill();
  process.once("exit", stopServer);
  child.once("exit", () => process.off("exit", stopServer));
  await waitUntil("the server is ready", async () => {
    if (!isRunning(child)) throw new Error("the server exited at start");
    const response = await fetch(`http://${LOOPBACK}:${options.httpPort}/readyz`).catch(() => null);
    return response?.ok;
  });
  return child;
}
