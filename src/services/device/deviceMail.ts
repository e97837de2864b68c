import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Linking } from "react-native";

import type { MailDraft, MailService } from "../services";

export const deviceMail: MailService = {
  async openDraft(draft) {
    const { recipient, subject, body } = draft;
    try {
      if (await isAvailableAsync()) {
        await composeAsync({ recipients: recipient ? [recipient] : [], subject, body });
      } else {
        // On iOS, isAvailableAsync covers Apple Mail only; other mail apps handle mailto: URLs.
        await Linking.openURL(buildMailtoUrl(draft));
      }
      return "opened";
    } catch {
      return "unavailable";
    }
  },
};

function buildMailtoUrl({ recipient, subject, body }: MailDraft): string {
  return `mailto:${recipient ?? ""}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
