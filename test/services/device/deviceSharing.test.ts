import { shareAsync } from "expo-sharing";

import { FILE_TYPES } from "@/lib/fileTypes";
import { deviceSharing } from "@/services/device/deviceSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("passes the MIME type for Android and the UTI for iOS", async () => {
  await deviceSharing.shareFile("file:///documents/log.csv", FILE_TYPES.csv);

  expect(shareAsync).toHaveBeenCalledWith("file:///documents/log.csv", {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
});

test("rejects when the share sheet cannot open", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("SharingInProgressException"));

  await expect(
    deviceSharing.shareFile("file:///documents/log.csv", FILE_TYPES.csv),
  ).rejects.toThrow("SharingInProgressException");
});
