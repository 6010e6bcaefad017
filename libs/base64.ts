// Keeps the argument list of `String.fromCharCode` below the engine's limit.
const CHUNK_BYTE_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(""));
}
