/** The S3 file store against MinIO, whose `minio` program must be on PATH. */
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { queryDatabase } from "@bookbag/dev/stack/database";
import { findFreePort, LOOPBACK } from "@bookbag/dev/stack/ports";
import { stopProcess } from "@bookbag/dev/stack/process";
import { buildServer } from "@bookbag/dev/stack/server";
import { startTemporaryBackend } from "@bookbag/dev/stack/temporaryBackend";
import { waitUntil } from "@bookbag/dev/stack/wait";

import { buildS3Environment, downloadPhoto, S3_BUCKET, S3_KEYS, S3_PREFIX, uploadPhoto } from "../support/fileStore";
import { buildHousehold, generateEmail } from "../support/household";

const MAX_FILE_BYTES = 10 * 1024 * 1024;

let dataDirectory, minio, backend, api;

/** Returns MinIO's endpoint. It serves each subdirectory of its data directory as a bucket. */
async function startMinio() {
  dataDirectory = await mkdtemp(path.join(tmpdir(), "bookbag-minio-"));
  await mkdir(path.join(dataDirectory, S3_BUCKET));
  const address = `${LOOPBACK}:${await findFreePort()}`;
  minio = spawn("minio", ["server", "--quiet", `--address=${address}`, dataDirectory], {
    env: {
      PATH: process.env.PATH,
      HOME: dataDirectory,
      MINIO_ROOT_USER: S3_KEYS.accessKeyId,
      MINIO_ROOT_PASSWORD: S3_KEYS.secretAccessKey,
      MINIO_BROWSER: "off",
      MINIO_UPDATE: "off",
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
  await once(minio, "spawn").catch(() => assert.fail("minio is not on PATH; install MinIO's server"));
  const endpoint = `http://${address}`;
  await waitUntil(
    "MinIO is ready",
    async () => (await fetch(`${endpoint}/minio/health/cluster`).catch(() => null))?.ok,
  );
  return endpoint;
}

/** MinIO keeps each object in a directory whose path is the object's key. */
async function isInBucket({ fileId }) {
  const entries = await readdir(path.join(dataDirectory, S3_BUCKET), { recursive: true });
  return entries.includes(path.join(S3_PREFIX, fileId.slice(-2), fileId));
}

async function storePhoto(byteCount) {
  const photo = await uploadPhoto(api, byteCount);
  const listStagedFiles = () => queryDatabase(backend.options.databaseUrl, "SELECT FROM staged_file");
  await waitUntil("the photo has left the database", async () => (await listStagedFiles()).length === 0);
  return photo;
}

before(async () => {
  const executable = await buildServer("--quiet");
  backend = await startTemporaryBackend(executable, buildS3Environment(await startMinio()));
  api = await backend.signIn(generateEmail());
  await api.createHousehold(buildHousehold());
});

after(async () => {
  await backend?.stop();
  if (minio?.pid) await stopProcess(minio);
  await rm(dataDirectory, { recursive: true });
});

test("a file of the largest size is stored under the prefix and served from the bucket", async () => {
  const photo = await storePhoto(MAX_FILE_BYTES);

  assert.ok(await isInBucket(photo));
  assert.ok(photo.content.equals(await downloadPhoto(api, photo)));
});

test("deleting a source deletes its object and no other", async () => {
  const [deletedPhoto, keptPhoto] = await Promise.all([storePhoto(), storePhoto()]);

  await api.deleteSource(deletedPhoto.sourceId, true);

  const listPendingDeletions = () => queryDatabase(backend.options.databaseUrl, "SELECT FROM deleted_file");
  await waitUntil("the deletion is complete", async () => (await listPendingDeletions()).length === 0);
  assert.deepEqual([await isInBucket(deletedPhoto), await isInBucket(keptPhoto)], [false, true]);
});
