import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Linking } from "react-native";

import { deviceMail } from "@/services/device/deviceMail";

jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const DRAFT = { recipient: null, subject: "Q&A", body: "Version\n1.2.3" };
const openUrl = jest.spyOn(Linking, "openURL");

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(true);
});

test.each([
  { recipient: null, expectedRecipients: [] },
  { recipient: "team@example.com", expectedRecipients: ["team@example.com"] },
])(
  "opens only the composer for the recipient $recipient",
  async ({ recipient, expectedRecipients }) => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    expect(await deviceMail.openDraft({ ...DRAFT, recipient })).toBe("opened");
    expect(composeAsync).toHaveBeenLastCalledWith({
      recipients: expectedRecipients,
      subject: "Q&A",
      body: "Version\n1.2.3",
    });
    expect(openUrl).not.toHaveBeenCalled();
  },
);

test("opens an encoded mailto: URL when the composer is unavailable", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await deviceMail.openDraft(DRAFT)).toBe("opened");
  expect(openUrl).toHaveBeenCalledWith("mailto:?subject=Q%26A&body=Version%0A1.2.3");
});

test("falls back to the mailto: URL when the composer rejects", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error("SendingFailedException"));

  expect(await deviceMail.openDraft(DRAFT)).toBe("opened");
});

test("reports unavailable when no app handles the mailto: URL", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  openUrl.mockRejectedValue(new Error("Unable to open URL"));

  expect(await deviceMail.openDraft(DRAFT)).toBe("unavailable");
});
