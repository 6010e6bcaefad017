import { atom } from "jotai";

/** Whether the user has proved who they are since launch, or since the app last locked. */
export const isUserVerifiedAtom = atom(false);

/** Whether the app has left the foreground while the lock is enabled. */
export const isCoveredAtom = atom(false);
