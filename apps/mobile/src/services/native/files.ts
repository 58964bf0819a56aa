import { Directory, File, Paths } from "expo-file-system";

import type { FileService } from "../files";

// The document directory, because the system may empty the cache directory while the phone is offline.
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const nativeFiles: FileService = {
  getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  getByteCount: (path) => getFile(path).size,

  async readText(path) {
    const file = getFile(path);
    return file.exists ? await file.text() : null;
  },

  write: (path, content) => prepareFile(path).write(content),

  copyFrom: (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),

  deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  preview: (path, contentType) => getFile(path).preview({ mimeType: contentType }),

  appendToForm(form, fieldName, { path, name, contentType }) {
    // React Native streams a part from disk when it is given by URI. The DOM typings know only Blob.
    const part = { uri: getFile(path).uri, name, type: contentType };
    form.append(fieldName, part as unknown as Blob);
  },
};
