import { File, Paths } from "expo-file-system";

import { files } from "../files";

jest.unmock("expo-file-system");

function createPickedFile(content: string): File {
  const file = new File(Paths.cache, "picked.jpg");
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function readPersistedText(fileName: string): Promise<string | null> {
  const uri = await files.getPersistedFileUri(fileName);
  return uri === null ? null : new File(uri).text();
}

test("a persisted file outlives its source in the cache", async () => {
  const source = createPickedFile("photo");

  await files.persistFile(source.uri, "kept.jpg");
  source.delete();

  expect(await readPersistedText("kept.jpg")).toBe("photo");
});

test("persisting under the same name replaces the file", async () => {
  await files.persistFile(createPickedFile("first").uri, "replaced.jpg");

  await files.persistFile(createPickedFile("second").uri, "replaced.jpg");

  expect(await readPersistedText("replaced.jpg")).toBe("second");
});

test("deleting a persisted file twice is harmless", async () => {
  await files.persistFile(createPickedFile("photo").uri, "deleted.jpg");

  await files.deletePersistedFile("deleted.jpg");
  await files.deletePersistedFile("deleted.jpg");

  expect(await files.getPersistedFileUri("deleted.jpg")).toBeNull();
});

test("deleting the temporary files keeps the persisted ones", async () => {
  const temporaryFile = await files.writeTemporaryFile("export.csv", "text/csv", "a,b");
  await files.persistFile(temporaryFile.uri, "durable.csv");

  await files.deleteTemporaryFiles();

  expect(new File(temporaryFile.uri).exists).toBe(false);
  expect(await readPersistedText("durable.csv")).toBe("a,b");
});

test("temporary text is written as UTF-8", async () => {
  const file = await files.writeTemporaryFile("export.csv", "text/csv", "é");

  expect([...(await files.readBytes(file.uri))]).toEqual([0xc3, 0xa9]);
});

test("a slash in a temporary file's name does not become a directory", async () => {
  const file = await files.writeTemporaryFile("Q1/Q2.csv", "text/csv", "a");

  expect(file.uri).toMatch(/\/files\/Q1-Q2\.csv$/);
});

test("a temporary file's URI has no bracket, which Android rejects", async () => {
  const file = await files.writeTemporaryFile("time[1].csv", "text/csv", "a");

  expect(file.uri).toMatch(/\/files\/time-1-\.csv$/);
});

test("an upload part names the file instead of holding its bytes", async () => {
  const formData = { append: jest.fn() };
  const file = { uri: "file:///a.jpg", name: "a.jpg", mimeType: "image/jpeg" };

  await files.appendToFormData(formData as unknown as FormData, "file", file);

  expect(formData.append).toHaveBeenCalledWith("file", {
    uri: "file:///a.jpg",
    name: "a.jpg",
    type: "image/jpeg",
  });
});
