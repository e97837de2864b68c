import type { MailDraft, Services } from "@/services/services";

/** Holds the app version and no family data. */
export function buildFeedbackDraft({ version, feedbackEmail }: Services["appInfo"]): MailDraft {
  return {
    recipient: feedbackEmail,
    subject: "Hoursprout feedback",
    body: `\n\nHoursprout version ${version}`,
  };
}
