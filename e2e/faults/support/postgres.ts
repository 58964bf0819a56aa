/** A PostgreSQL server of the test's own, in a temporary directory, which the test may crash. */
import { execFile, execFileSync, spawn, type ChildProcess } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { queryDatabase } from "@bookbag/dev/stack/database";
import { findFreePort, LOOPBACK } from "@bookbag/dev/stack/ports";
import { isRunning, stopProcess } from "@bookbag/dev/stack/process";
import { waitUntil } from "@bookbag/dev/stack/wait";

const DEBIAN_DIRECTORY = "/usr/lib/postgresql";

export type Postgres = Awaited<ReturnType<typeof startPostgres>>;

/** Debian keeps the server's programs off PATH, in one directory for each major version. */
export function findPostgresProgram(name: string): string {
  if (!existsSync(DEBIAN_DIRECTORY)) {
    return path.join(execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim(), name);
  }
  const newestVersion = Math.max(...readdirSync(DEBIAN_DIRECTORY).map(Number));
  return path.join(DEBIAN_DIRECTORY, String(newestVersion), "bin", name);
}

/** PostgreSQL refuses to run as root. */
function findUnprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (option: string) => Number(execFileSync("id", [option, "postgres"], { encoding: "utf8" }));
  return { uid: readId("-u"), gid: readId("-g") };
}

export async function startPostgres() {
  const directory = await mkdtemp(path.join(tmpdir(), "bookbag-postgres-"));
  const user = findUnprivilegedUser();
  if (user) await chown(directory, user.uid, user.gid);
  const options = { ...user, cwd: directory };
  const initArgs = ["-D", directory, "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"];
  await promisify(execFile)(findPostgresProgram("initdb"), [...initArgs, "--no-sync"], options);

  const port = await findFreePort();
  const url = `postgres://postgres@${LOOPBACK}:${port}/postgres`;
  let child: ChildProcess;

  async function startProcess(): Promise<void> {
    const args = ["-D", directory, "-h", LOOPBACK, "-p", String(port), "-k", ""];
    child = spawn(findPostgresProgram("postgres"), args, { ...options, stdio: "ignore" });
    await waitUntil("PostgreSQL accepts connections", () => {
      if (!isRunning(child)) throw new Error(`PostgreSQL exited at start with status ${child.exitCode}`);
      return queryDatabase(url, "SELECT").catch(() => null);
    });
  }

  process.once("exit", () => child.kill("SIGQUIT"));
  await startProcess();
  return {
    url,
    /** SIGQUIT stops it with no checkpoint, so it starts again through crash recovery. */
    async crashAndRestart(): Promise<void> {
      await stopProcess(child, "SIGQUIT");
      await startProcess();
    },
    async stop(): Promise<void> {
      await stopProcess(child, "SIGQUIT");
      await rm(directory, { recursive: true });
    },
  };
}
