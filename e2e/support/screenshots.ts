import AxeBuilder from "@axe-core/playwright";
import { expect, type Page, type Route } from "@playwright/test";
import path from "node:path";

import { ROOT_DIRECTORY } from "@/scripts/project";
import { CACHE_KEY_PREFIX } from "@/sync/cache-persistence";

import { PHONE_OPTIONS } from "./browser";
import { getApiUrl } from "./environment";
import { setOffline } from "./phone";

const NARROW_VIEWPORT = { width: 320, height: 694 };
const LIGHT_PAGE_COLOR = "rgb(242, 242, 247)";
const MAXIMUM_FULL_HEIGHT = 2400;
// Lists and charts measure themselves again after a change of size.
const LAYOUT_DELAY_MS = 300;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, "screenshots", `${name}.png`) });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .exclude("iframe")
    .setLegacyMode()
    // A phone scrolls by touch and by screen reader, so a scroll view needs no keyboard focus.
    .disableRules("scrollable-region-focusable")
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(faults, `Accessibility of ${name}`).toEqual([]);
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const topLayer = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
    const scrollViews = [...topLayer.querySelectorAll("div")].filter(
      (element) =>
        getComputedStyle(element).overflowY === "auto" &&
        element.checkVisibility({ visibilityProperty: true }),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

function hasLightPage(page: Page): Promise<boolean> {
  return page.evaluate(
    (pageColor) =>
      [...document.querySelectorAll("div")].some(
        (element) => element.checkVisibility() && element.style.backgroundColor === pageColor,
      ),
    LIGHT_PAGE_COLOR,
  );
}

// react-native-web can miss a change of scheme that arrives during a render, so it is repeated.
async function switchColorScheme(page: Page, colorScheme: "dark" | "light"): Promise<void> {
  const isLight = colorScheme === "light";
  await expect(async () => {
    await page.emulateMedia({ colorScheme: isLight ? "dark" : "light" });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => hasLightPage(page), { timeout: 3000 }).toBe(isLight);
  }).toPass({ timeout: 30_000 });
}

async function captureColorSchemes(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await switchColorScheme(page, colorScheme);
    await saveScreenshot(page, `${name}.${colorScheme}`);
    await checkAccessibility(page, `${name}.${colorScheme}`);
  }
}

/**
 * Once nothing is loading, writes screenshots/<name>.{light,dark,narrow}.png and checks them with
 * axe. A screen that scrolls also gets <name>.full.png.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("heading").first()).toBeAttached();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await captureColorSchemes(page, name);

  const { viewport } = PHONE_OPTIONS;
  const overflow = await measureScrollOverflow(page);
  if (overflow > 0) {
    const height = Math.min(viewport.height + overflow, MAXIMUM_FULL_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await saveScreenshot(page, `${name}.full`);
  }
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${name}.narrow`);
  await page.setViewportSize(viewport);
}

async function openWithoutCache(page: Page, screenPath: string): Promise<void> {
  // A file of the same origin: the running app would store its cache again.
  await page.goto("/metadata.json");
  await page.evaluate((prefix) => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  }, CACHE_KEY_PREFIX);
  await page.goto(screenPath);
}

function failWith(status: number, code: string): (route: Route) => Promise<void> {
  return (route) => route.fulfill({ status, json: { code, message: code, fields: [] } });
}

const REQUEST_HANDLERS = {
  loading: () => undefined,
  error: failWith(500, "internal_error"),
  offline: (route: Route) => route.abort("internetdisconnected"),
  "no-permission": failWith(403, "permission_denied"),
};

const STATE_TEXTS = {
  error: "Couldn't load",
  offline: "You're offline",
  "no-permission": "You don't have access",
};

type ScreenState = keyof typeof REQUEST_HANDLERS;

interface StateOptions {
  screenPath: string;
  /** The start of the path of the API requests that load the screen, such as "/expenses". */
  apiPath: string;
  states?: ScreenState[];
}

/** On a signed-in page, writes screenshots/<name>-<state>.{light,dark}.png for each state. */
export async function captureStates(
  page: Page,
  name: string,
  options: StateOptions,
): Promise<void> {
  const {
    screenPath,
    apiPath,
    states = ["loading", "error", "offline", "no-permission"],
  } = options;
  const isScreenRequest = (url: URL): boolean => url.href.startsWith(getApiUrl() + apiPath);
  for (const state of states) {
    await page.route(isScreenRequest, REQUEST_HANDLERS[state]);
    await setOffline(page, state === "offline");
    await openWithoutCache(page, screenPath);
    const indicator =
      state === "loading"
        ? page.getByRole("progressbar", { name: "Loading" })
        : page.getByText(STATE_TEXTS[state]);
    await expect(indicator.filter({ visible: true }).first()).toBeVisible();
    await captureColorSchemes(page, `${name}-${state}`);
    await page.unroute(isScreenRequest);
  }
  await setOffline(page, false);
}
