import type { FilesAdapter } from "@/adapters/device-types";

const DOCUMENT_PREFIX = "file:///documents/";
const CACHE_PREFIX = "file:///cache/";

export function createFakeFiles(): FilesAdapter {
  const contents = new Map<string, Buffer>();

  function readContent(uri: string): Buffer {
    const content = contents.get(uri);
    if (!content) throw new Error(`No file exists at ${uri}.`);
    return content;
  }

  return {
    async persistFile(sourceUri, fileName) {
      contents.set(DOCUMENT_PREFIX + fileName, readContent(sourceUri));
    },
    async getPersistedFileUri(fileName) {
      return contents.has(DOCUMENT_PREFIX + fileName) ? DOCUMENT_PREFIX + fileName : null;
    },
    async deletePersistedFile(fileName) {
      contents.delete(DOCUMENT_PREFIX + fileName);
    },
    async writeTemporaryFile(name, mimeType, content) {
      contents.set(CACHE_PREFIX + name, Buffer.from(content));
      return { uri: CACHE_PREFIX + name, name, mimeType };
    },
    async deleteTemporaryFiles() {
      for (const uri of contents.keys()) if (uri.startsWith(CACHE_PREFIX)) contents.delete(uri);
    },
    getByteCount: async (uri) => readContent(uri).length,
    readBytes: async (uri) => new Uint8Array(readContent(uri)),
    readBase64: async (uri) => readContent(uri).toString("base64"),
    readAssetBase64: async () => Buffer.from("asset").toString("base64"),
    async appendToFormData(formData, fieldName, file) {
      formData.append(fieldName, readContent(file.uri).toString("base64"));
    },
  };
}
