import { Directory, File, Paths } from "expo-file-system";

import { deviceFiles } from "@/services/device/deviceFiles";

import { resetFileSystem } from "./resetFileSystem";

afterEach(resetFileSystem);

/** The next write stores only its first byte, as on a full disk. */
function truncateNextWrite(error?: Error) {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (this: File, content) {
    this.write(content.slice(0, 1));
    if (error) throw error;
  });
}

test("writes UTF-8 and keeps a byte order mark", async () => {
  await deviceFiles.writeText("log.csv", "\uFEFFé🌱");

  expect(Buffer.from(await deviceFiles.readBytes("log.csv")).toString("hex")).toBe(
    "efbbbfc3a9f09f8cb1",
  );
});

test("returns a percent-encoded URI for a non-ASCII name", async () => {
  expect(await deviceFiles.writeText("año.csv", "text")).toEqual({
    name: "año.csv",
    uri: `${Paths.document.uri}a%C3%B1o.csv`,
  });
});

test("replaces a file with the same name", async () => {
  await deviceFiles.writeText("log.csv", "first");

  await deviceFiles.writeText("log.csv", "second");

  expect(await new File(Paths.document, "log.csv").text()).toBe("second");
});

test.each([
  { failure: "an error", error: new Error("ENOSPC"), expectedMessage: "ENOSPC" },
  { failure: "a short write", error: undefined, expectedMessage: "Wrote 1 of 6 bytes" },
])(
  "keeps the earlier file and no partial file after $failure",
  async ({ error, expectedMessage }) => {
    await deviceFiles.writeText("log.csv", "first");
    truncateNextWrite(error);

    await expect(deviceFiles.writeText("log.csv", "second")).rejects.toThrow(expectedMessage);

    expect(await new File(Paths.document, "log.csv").text()).toBe("first");
    expect(Paths.cache.list()).toEqual([]);
  },
);

test("deletes the temporary file when the move fails", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValueOnce(new Error("EIO"));

  await expect(deviceFiles.writeText("log.csv", "text")).rejects.toThrow("EIO");

  expect(Paths.cache.list()).toEqual([]);
});

test("lists decoded file names and no directory", async () => {
  new Directory(Paths.document, "SQLite").create();
  await deviceFiles.writeText("año.csv", "text");

  expect(await deviceFiles.listFileNames()).toEqual(["año.csv"]);
});

test("deletes only the named file", async () => {
  await deviceFiles.writeText("first.csv", "text");
  await deviceFiles.writeText("second.csv", "text");

  await deviceFiles.deleteFile("first.csv");

  expect(await deviceFiles.listFileNames()).toEqual(["second.csv"]);
});
