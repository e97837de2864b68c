import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Linking } from "react-native";

import type { MailDraft, MailService } from "../services";

export const deviceMail: MailService = {
  // On iOS the composer covers Apple Mail only; other mail apps handle mailto: URLs.
  openDraft: (draft) =>
    openComposer(draft)
      .catch(() => Linking.openURL(buildMailtoUrl(draft)))
      .then(
        () => "opened",
        () => "unavailable",
      ),
};

async function openComposer({ recipient, subject, body }: MailDraft): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error("The mail composer is unavailable");
  await composeAsync({ recipients: recipient ? [recipient] : [], subject, body });
}

function buildMailtoUrl({ recipient, subject, body }: MailDraft): string {
  return `mailto:${recipient ?? ""}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
