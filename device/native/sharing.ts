import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { getCacheFile } from "@/device/native/files";
import type { SharingService } from "@/device/sharing";

/** In points. The library's default is US Letter. */
const A4_SIZE = { width: 595, height: 842 };
/** iOS takes its margins from here, and Android from the document's `@page` rule. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const sharing: SharingService = {
  printToPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: IOS_MARGINS });
    // The share sheet shows the file's own name, which the library makes a UUID.
    const destination = getCacheFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return { uri: destination.uri, name: fileName, mimeType: "application/pdf" };
  },
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
