import { expect } from "@playwright/test";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getDataDirectory } from "./environment";

function readSentEmails(): string[] {
  const directory = path.join(getDataDirectory(), "mail");
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.map((name) =>
    // Removes the soft line breaks of the quoted-printable encoding.
    readFileSync(path.join(directory, name), "utf8").replace(/=\r?\n/g, ""),
  );
}

/** Waits for the worker to send an email to `recipient` that contains `text`. Returns its source. */
export async function waitForEmail(recipient: string, text = ""): Promise<string> {
  const findEmail = () =>
    readSentEmails().find((source) => source.includes(`To: ${recipient}`) && source.includes(text));
  await expect
    .poll(findEmail, { message: `An email to ${recipient}`, timeout: 45_000 })
    .toBeDefined();
  return findEmail()!;
}
