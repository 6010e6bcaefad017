import type { BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  locale: "en-US",
  timezoneId: "UTC",
  reducedMotion: "reduce",
  permissions: ["clipboard-read", "clipboard-write"],
} satisfies BrowserContextOptions;

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Returns CHROMIUM_PATH or the Chromium on PATH. Without either, Playwright uses its own. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

/** Gives the page the insets of a phone with a notch and a home indicator. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
}

/** Lets the preview's print fake create real PDFs with Chromium. */
export async function exposePdfRenderer(context: BrowserContext): Promise<void> {
  await context.exposeFunction(
    "renderPdf",
    async (html: string, pageSize: { width: number; height: number }) => {
      const page = await context.newPage();
      await page.setContent(html);
      await page.evaluate(() => document.fonts.ready);
      const pdf = await page.pdf({
        width: `${pageSize.width / 72}in`,
        height: `${pageSize.height / 72}in`,
        printBackground: true,
      });
      await page.close();
      return pdf.toString("base64");
    },
  );
}
