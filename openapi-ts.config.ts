import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: { path: "./api/generated", entryFile: false },
  logs: { level: "silent", file: false },
  plugins: [
    "@hey-api/typescript",
    {
      name: "zod",
      definitions: { name: "{{name}}Schema", case: "camelCase" },
      dates: { offset: true },
      requests: false,
      responses: false,
    },
  ],
});
