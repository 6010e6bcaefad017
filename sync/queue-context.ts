import type { FilesAdapter, ImagesAdapter, StorageAdapter } from "@/adapters/device-types";
import type { ApiClient } from "@/api/client";
import type { Store } from "@/state/store";

/** What the queues of one signed-in user work with. */
export interface QueueContext {
  userId: string;
  api: ApiClient;
  storage: StorageAdapter;
  files: FilesAdapter;
  images: ImagesAdapter;
  store: Store;
  canUpdateExpenses(): boolean;
  /** Aborted when the session ends. The atoms then belong to the next user. */
  signal: AbortSignal;
}
