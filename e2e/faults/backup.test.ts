/** The procedure of docs/deployment.md. */
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

import { waitUntil } from "@bookbag/dev/stack/wait";

import { downloadPhoto, uploadPhoto } from "../support/fileStore";
import { startCluster } from "./support/cluster";
import { buildLetter, createOwner } from "./support/family";
import { findPostgresProgram, startPostgres } from "./support/postgres";

const runProgram = promisify(execFile);

test("a backup of a running system restores its plan and files on a new PostgreSQL server", async (context) => {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), "bookbag-backup-"));
  const [dumpFile, fileDirectory] = ["bookbag.dump", "files"].map((name) => path.join(backupDirectory, name));
  const [oldPostgres, newPostgres] = [await startPostgres(), await startPostgres()];
  const oldCluster = await startCluster({}, oldPostgres.url);
  context.after(async () => {
    await oldCluster.stop();
    await Promise.all([oldPostgres.stop(), newPostgres.stop(), rm(backupDirectory, { recursive: true })]);
  });
  const owner = await createOwner(oldCluster);
  const photo = await uploadPhoto(owner.apis[0]);
  await waitUntil("the photo is in the file store", async () => (await oldCluster.countRows("staged_file")) === 0);
  const { items: expectedItems } = await owner.apis[0].getPlan();

  await runProgram(findPostgresProgram("pg_dump"), ["--format=custom", `--file=${dumpFile}`, oldPostgres.url]);
  await runProgram("cp", ["-a", oldCluster.fileDirectory, fileDirectory]);
  const restoreArgs = ["--no-owner", "--single-transaction", `--dbname=${newPostgres.url}`, dumpFile];
  await runProgram(findPostgresProgram("pg_restore"), restoreArgs);
  const newCluster = await startCluster({ FILE_STORE: fileDirectory }, newPostgres.url);

  try {
    const api = await newCluster.servers[0].signIn(owner.email);
    assert.notDeepEqual(expectedItems, []);
    assert.deepEqual((await api.getPlan()).items, expectedItems);
    assert.deepEqual(await downloadPhoto(api, photo), photo.content);
    await newCluster.servers[1].sendMail(buildLetter(owner, 0));
    await waitUntil("a new letter is processed", async () => (await api.getPlan()).items.length > expectedItems.length);
  } finally {
    await newCluster.stop();
  }
});
