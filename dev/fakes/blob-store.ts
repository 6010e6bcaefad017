const STORE_NAME = "files";

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
  const request = indexedDB.open("hourlay-preview");
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return (await awaitRequest(request)).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
}

export async function readStoredBlob(name: string): Promise<Blob | undefined> {
  return awaitRequest((await openStore("readonly")).get(name));
}

export async function storeBlob(name: string, blob: Blob): Promise<void> {
  await awaitRequest((await openStore("readwrite")).put(blob, name));
}

export async function deleteStoredBlob(name: string): Promise<void> {
  await awaitRequest((await openStore("readwrite")).delete(name));
}
