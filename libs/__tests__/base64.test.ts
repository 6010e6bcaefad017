import { randomBytes } from "node:crypto";

import { encodeBase64 } from "../base64";

it("encodes a megabyte like Node does", () => {
  const bytes = randomBytes(1_000_001);

  expect(encodeBase64(bytes)).toBe(bytes.toString("base64"));
});
