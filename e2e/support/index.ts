export {
  createOrganization,
  getDemoAccount,
  type Account,
  type TestOrganization,
} from "./accounts";
export { expect, test } from "./fixtures";
export { waitForEmail } from "./mail";
export {
  answerDialog,
  expectHome,
  openTab,
  readPreviewCalls,
  setOffline,
  setPreviewSetting,
  signIn,
} from "./phone";
export { captureScreen, captureStates } from "./screenshots";
