import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import type { PrintAdapter } from "../device-types";
import { getTemporaryFile } from "./files";

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE";
}

export const print: PrintAdapter = {
  async createPdf({ html, fileName, pageSize }) {
    const result = await printToFileAsync({
      html,
      width: Math.round(pageSize.width),
      height: Math.round(pageSize.height),
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android otherwise applies the system font scale, which would overflow fixed pages.
      textZoom: 100,
    });
    // expo-print names the file with a UUID, and the recipient of a shared file sees its name.
    const namedFile = getTemporaryFile(fileName);
    await new File(result.uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri, name: fileName, mimeType: "application/pdf" };
  },

  async printPdf(file) {
    try {
      await printAsync({ uri: file.uri });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (!isCancellation(error)) throw error;
    }
  },
};
