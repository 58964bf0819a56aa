/** What the tests of the file store share. */
import { randomBytes, randomUUID } from "node:crypto";

import type { Api } from "@bookbag/api";

export const S3_BUCKET = "bookbag";
export const S3_PREFIX = "letters";
export const S3_KEYS = { accessKeyId: "test-access-key", secretAccessKey: "test-secret-key" };

export interface UploadedPhoto {
  sourceId: string;
  fileId: string;
  content: Buffer;
}

/** The keys are static, so that the client never asks a metadata service for credentials. */
export function buildS3Environment(endpoint: string): Partial<NodeJS.ProcessEnv> {
  return {
    FILE_STORE: `s3://${S3_BUCKET}/${S3_PREFIX}`,
    AWS_ENDPOINT: endpoint,
    AWS_ALLOW_HTTP: "true",
    AWS_REGION: "eu-west-2",
    AWS_ACCESS_KEY_ID: S3_KEYS.accessKeyId,
    AWS_SECRET_ACCESS_KEY: S3_KEYS.secretAccessKey,
  };
}

/** The server does not decode a photo whose text the phone has read, so a JPEG signature is enough. */
export async function uploadPhoto(api: Api, byteCount = 1024): Promise<UploadedPhoto> {
  const content = Buffer.concat([Buffer.from("ffd8ffe0", "hex"), randomBytes(byteCount - 4)]);
  const form = new FormData();
  form.set("id", randomUUID());
  form.set("kind", "photo");
  form.set("text", "Please return the consent form for the Year 3 museum trip.");
  form.set("file", new Blob([content], { type: "image/jpeg" }), "letter.jpg");
  const { id: sourceId } = await api.createSource(form);
  const [file] = (await api.getSource(sourceId)).files;
  if (!file) throw new Error(`source ${sourceId} has no file`);
  return { sourceId, fileId: file.id, content };
}

export async function downloadPhoto(api: Api, { sourceId, fileId }: UploadedPhoto): Promise<Buffer> {
  return Buffer.from(await api.getSourceFile(sourceId, fileId));
}
