import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { PRINT_MARGIN_POINTS, type PrintService } from "../services";
import { moveToDocuments } from "./temporaryFiles";

const US_LETTER_POINTS = { width: 612, height: 792 };

export const devicePrinting: PrintService = {
  async printToPdf(fileName, html) {
    const { uri } = await printToFileAsync({
      html,
      ...US_LETTER_POINTS,
      // Without it, the Android WebView scales text by the system font size.
      textZoom: 100,
      margins: {
        top: PRINT_MARGIN_POINTS,
        right: PRINT_MARGIN_POINTS,
        bottom: PRINT_MARGIN_POINTS,
        left: PRINT_MARGIN_POINTS,
      },
    });
    return moveToDocuments(new File(uri), fileName);
  },
};
