/** The global setup passes these values to the test processes through the environment. */
function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: run the tests with playwright.config.ts.`);
  return value;
}

export const getApiUrl = (): string => readVariable("E2E_API_URL");
export const getPreviewUrl = (): string => readVariable("E2E_PREVIEW_URL");
export const getDataDirectory = (): string => readVariable("E2E_DATA_DIRECTORY");
