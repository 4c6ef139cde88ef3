import { systemCalls } from "@/dev/stand-ins/preview-controls";
import type { SharingService } from "@/device/sharing";

export const sharing: SharingService = {
  // A page cannot write a PDF without a dialog, so the result is the HTML that a phone would print.
  printToPdf: async (html, fileName) => {
    systemCalls.printedHtml.push(html);
    const mimeType = "text/html";
    const uri = URL.createObjectURL(new Blob([html], { type: mimeType }));
    return { uri, name: `${fileName}.html`, mimeType };
  },
  shareFile: async ({ uri, name }) => {
    const link = document.createElement("a");
    link.href = uri;
    link.download = name;
    link.click();
  },
};
