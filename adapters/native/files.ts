import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import type { FilesAdapter } from "../device-types";

function getDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

function getPersistedFile(fileName: string): File {
  return new File(getDirectory(Paths.document, "files"), fileName);
}

function getTemporaryDirectory(): Directory {
  return getDirectory(Paths.cache, "files");
}

/**
 * `name` can contain user input, such as the name of an imported file. Path syntax is replaced, and
 * so is what expo-file-system leaves unescaped although Android's java.net.URI rejects it.
 */
export function getTemporaryFile(name: string): File {
  return new File(getTemporaryDirectory(), name.replace(/[/\\:*?"<>|#%[\]^]/g, "-"));
}

export const files: FilesAdapter = {
  async persistFile(sourceUri, fileName) {
    await new File(sourceUri).copy(getPersistedFile(fileName), { overwrite: true });
  },

  async getPersistedFileUri(fileName) {
    const file = getPersistedFile(fileName);
    return file.exists ? file.uri : null;
  },

  async deletePersistedFile(fileName) {
    const file = getPersistedFile(fileName);
    if (file.exists) file.delete();
  },

  async writeTemporaryFile(name, mimeType, content) {
    const file = getTemporaryFile(name);
    file.create({ overwrite: true });
    file.write(content);
    return { uri: file.uri, name, mimeType };
  },

  async deleteTemporaryFiles() {
    getTemporaryDirectory().delete();
  },

  async getByteCount(uri) {
    return new File(uri).size;
  },

  async readBytes(uri) {
    return new File(uri).bytes();
  },

  async readBase64(uri) {
    return new File(uri).base64();
  },

  async readAssetBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    if (asset.localUri === null) throw new Error(`Asset ${asset.name} has no localUri.`);
    return new File(asset.localUri).base64();
  },

  async appendToFormData(formData, fieldName, file) {
    // React Native's XMLHttpRequest streams the part from `uri`; the DOM types only know Blob.
    const part = { uri: file.uri, name: file.name, type: file.mimeType };
    formData.append(fieldName, part as unknown as Blob);
  },
};
