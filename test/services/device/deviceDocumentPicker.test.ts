import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { deviceDocumentPicker } from "@/services/device/deviceDocumentPicker";

import { resetFileSystem } from "./resetFileSystem";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

afterEach(resetFileSystem);

/** The asset has no size, because an Android provider need not report one. */
function mockPickedFile() {
  const cachedCopy = new File(Paths.cache, "5D0C.csv");
  cachedCopy.write("abc");
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "Año [final].csv", uri: cachedCopy.uri, lastModified: 0 }],
  });
  return cachedCopy;
}

test("requests a cached copy of a file of any type", async () => {
  mockPickedFile();

  await deviceDocumentPicker.pickDocument(3);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("returns the original name and the bytes of a file of exactly maximumByteCount", async () => {
  mockPickedFile();

  expect(await deviceDocumentPicker.pickDocument(3)).toEqual({
    status: "picked",
    document: { name: "Año [final].csv", bytes: Uint8Array.of(97, 98, 99) },
  });
});

test("does not read a file larger than maximumByteCount", async () => {
  mockPickedFile();
  const readBytes = jest.spyOn(File.prototype, "bytes");

  expect(await deviceDocumentPicker.pickDocument(2)).toEqual({
    status: "tooLarge",
    name: "Año [final].csv",
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([2, 3])(
  "deletes the cached copy when maximumByteCount is %d",
  async (maximumByteCount) => {
    const cachedCopy = mockPickedFile();

    await deviceDocumentPicker.pickDocument(maximumByteCount);

    expect(cachedCopy.exists).toBe(false);
  },
);

test("returns the document when the cached copy cannot be deleted", async () => {
  mockPickedFile();
  jest.spyOn(File.prototype, "delete").mockImplementationOnce(() => {
    throw new Error("EIO");
  });

  expect(await deviceDocumentPicker.pickDocument(3)).toMatchObject({ status: "picked" });
});

test("reports a cancelled pick", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument(3)).toEqual({ status: "cancelled" });
});

test("does not report a provider error as a cancellation", async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error("FileNotFoundException"));

  await expect(deviceDocumentPicker.pickDocument(3)).rejects.toThrow("FileNotFoundException");
});
