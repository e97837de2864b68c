import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { devicePrinting } from "@/services/device/devicePrinting";

import { resetFileSystem } from "./resetFileSystem";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  const outputFile = new File(Paths.cache, "5D0C.pdf");
  outputFile.write("%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: outputFile.uri, numberOfPages: 1 });
});
afterEach(resetFileSystem);

test("prints US Letter with the iOS margins and a fixed Android text zoom", async () => {
  await devicePrinting.printToPdf("report.pdf", "<p>Ada</p>");

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>Ada</p>",
    width: 612,
    height: 792,
    textZoom: 100,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test("moves the randomly named output to fileName in the documents directory", async () => {
  const { uri } = await devicePrinting.printToPdf("report.pdf", "<p>Ada</p>");

  expect(uri).toBe(`${Paths.document.uri}report.pdf`);
  expect(await new File(uri).text()).toBe("%PDF");
});
