import { isBackupReminderDue } from "@/modules/preferences/model/backupReminder";

test.each([
  { changeDate: null, dismissalDate: null, expected: false },
  { changeDate: "2026-12-09", dismissalDate: null, expected: false },
  { changeDate: "2026-12-08", dismissalDate: null, expected: true },
  { changeDate: "2026-10-01", dismissalDate: "2026-12-09", expected: false },
  { changeDate: "2026-10-01", dismissalDate: "2026-12-08", expected: true },
  { changeDate: "2027-02-01", dismissalDate: null, expected: false },
])(
  "returns $expected on 2027-01-07 for a change on $changeDate and a dismissal on $dismissalDate",
  ({ changeDate, dismissalDate, expected }) => {
    const dates = {
      firstUnbackedChangeDate: changeDate,
      backupReminderDismissalDate: dismissalDate,
    };

    expect(isBackupReminderDue(dates, "2027-01-07")).toBe(expected);
  },
);
