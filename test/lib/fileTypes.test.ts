import { decodeUtf8 } from "@/lib/fileTypes";

// jest-expo installs Expo's TextDecoder, which is the one that runs on phones.

test("decodes sequences of one to four bytes", () => {
  expect(decodeUtf8(Buffer.from("aé€🌱"))).toBe("aé€🌱");
});

test("drops a leading byte order mark", () => {
  expect(decodeUtf8(Buffer.from("\uFEFFDate"))).toBe("Date");
});

test.each([
  ["Windows-1252", Buffer.from("Zoë, 45", "latin1")],
  ["UTF-16", Buffer.from("\uFEFFDate", "utf16le")],
  ["a truncated sequence", Buffer.from("🌱").subarray(0, 3)],
])("returns null for %s", (_, bytes) => {
  expect(decodeUtf8(bytes)).toBeNull();
});
