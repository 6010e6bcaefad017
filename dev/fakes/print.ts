import type { PrintAdapter } from "@/adapters/device-types";

import { recordPreviewCall } from "../preview-bridge";
import { createLocalFile, readBlob } from "./files";

const NOTICE = "BT /F1 14 Tf 60 720 Td (The browser preview cannot create PDFs. Use Print.) Tj ET";

const NOTICE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length ${NOTICE.length}>> stream
${NOTICE}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

const htmlByUri = new Map<string, string>();

export const print: PrintAdapter = {
  async createPdf(options) {
    recordPreviewCall("createPdf", options);
    const base64 = (await window.renderPdf?.(options.html, options.pageSize)) ?? btoa(NOTICE_PDF);
    const blob = await readBlob(`data:application/pdf;base64,${base64}`);
    const file = createLocalFile(blob, options.fileName);
    htmlByUri.set(file.uri, options.html);
    return file;
  },

  async printPdf(file) {
    recordPreviewCall("printPdf", file);
    const frame = document.createElement("iframe");
    Object.assign(frame, { hidden: true, srcdoc: htmlByUri.get(file.uri) });
    frame.onload = () => {
      frame.contentWindow?.print();
      frame.remove();
    };
    document.body.append(frame);
  },
};
