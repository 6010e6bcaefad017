/** What a Playwright test, or a developer in the browser console, exchanges with the fakes. */

/** Each setting is read from localStorage, under `preview:<name>`. */
export interface PreviewSettings {
  apiUrl: string;
  biometrics: "enrolled" | "notEnrolled";
  camera: "granted" | "denied" | "broken";
}

interface PreviewCall {
  name: string;
  input: unknown;
}

declare global {
  interface Window {
    previewCalls?: PreviewCall[];
    /** Resolves to a base64 PDF. A page cannot render one itself, so Playwright provides this. */
    renderPdf?: (html: string, pageSize: { width: number; height: number }) => Promise<string>;
  }
}

export function readPreviewSetting<Name extends keyof PreviewSettings>(
  name: Name,
): PreviewSettings[Name] | null {
  return localStorage.getItem(`preview:${name}`) as PreviewSettings[Name] | null;
}

export function recordPreviewCall(name: string, input: unknown): void {
  (window.previewCalls ??= []).push({ name, input });
}
