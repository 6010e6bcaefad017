import { advanceTime, renderScreen } from "./render";

/** As `renderScreen`, and then waits for the requests that the mounted screen makes. */
export const renderLoadedScreen: typeof renderScreen = async (element, options) => {
  const app = await renderScreen(element, options);
  await advanceTime(0);
  await advanceTime(0);
  return app;
};
