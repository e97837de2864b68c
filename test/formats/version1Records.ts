// The contents of test/fixtures/formats/*-v1.*, in the order of each table's first two columns.

const ZOE_ID = "1c9f6b52-7e04-4d3a-8f21-6a5b0c7d9e11";
const MING_ID = "5e2a8d17-3b96-4c40-a7f5-92d1e4b6c822";
const CORE_ID = "6f1d2c4e-8a3b-4c57-9e01-5b7a9d3f2c10";
const ARTS_ID = "b84e7a19-2d6c-4f83-a5b2-0c9e4d71f620";
const SPANISH_ID = "27d4c0e8-91af-4b65-b3c2-7f08a1d5e933";
const MUSIC_ID = "83b1f5a6-4c2d-4e79-9a60-d3e7c2b8f044";
const PAST_YEAR_ID = "3a70e9c1-58d2-4f16-8b4e-c16f2a9d7b55";
const ACTIVE_YEAR_ID = "94c6a2d3-0f7b-4a88-b5d9-1e83f6c4a066";

export const VERSION_1_PREFERENCES = {
  presetMinutes: [20, 40, 75],
  weekStart: 7,
  appearance: "dark",
  schoolName: "École du Chêne",
  parentName: "Renée O'Brien",
  lastBackupDate: "2026-10-01",
  firstUnbackedChangeDate: "2026-10-02",
  backupReminderDismissalDate: "2026-11-05",
};

export const VERSION_1_TABLES = {
  students: [
    {
      id: ZOE_ID,
      name: "Zoë",
      gradeLevel: "4",
      createdAt: "2025-08-01T14:00:00.000Z",
      isArchived: false,
    },
    {
      id: MING_ID,
      name: "小明",
      gradeLevel: "12",
      createdAt: "2025-08-01T14:01:00.000Z",
      isArchived: true,
    },
  ],
  subjectTypes: [
    { id: CORE_ID, name: "Core", sortOrder: 0 },
    { id: ARTS_ID, name: "Éveil", sortOrder: 1 },
  ],
  subjects: [
    { id: SPANISH_ID, name: "Español", typeId: CORE_ID, color: "#2B5797", isArchived: false },
    { id: MUSIC_ID, name: "Music 🎻", typeId: ARTS_ID, color: "#B02F5A", isArchived: true },
  ],
  schoolYears: [
    {
      id: PAST_YEAR_ID,
      name: "2025–26",
      startDate: "2025-08-01",
      endDate: "2026-06-30",
      isActive: false,
      minimumDayMinutes: null,
      isPromotionPending: false,
    },
    {
      id: ACTIVE_YEAR_ID,
      name: "2026–27",
      startDate: "2026-08-01",
      endDate: "2027-06-30",
      isActive: true,
      minimumDayMinutes: 240,
      isPromotionPending: true,
    },
  ],
  quarters: [
    ["2026-08-01", "2026-10-15"],
    ["2026-10-16", "2027-01-15"],
    ["2027-01-16", "2027-03-31"],
    ["2027-04-01", "2027-06-30"],
  ].map(([startDate, endDate], index) => ({
    schoolYearId: ACTIVE_YEAR_ID,
    quarterNumber: index + 1,
    startDate,
    endDate,
  })),
  studentGrades: [{ studentId: ZOE_ID, schoolYearId: PAST_YEAR_ID, gradeLevel: "3" }],
  goals: [
    {
      id: "0b5d7f21-6c83-4e9a-a142-8d0c3f5e7a77",
      schoolYearId: ACTIVE_YEAR_ID,
      studentId: null,
      typeId: null,
      isHomeOnly: false,
      targetMinutes: 60_000,
    },
    {
      id: "d8e3b490-2a15-4c67-93fb-5c7a9e1d2b88",
      schoolYearId: ACTIVE_YEAR_ID,
      studentId: ZOE_ID,
      typeId: CORE_ID,
      isHomeOnly: true,
      targetMinutes: 24_000,
    },
  ],
  schoolDayGoals: [
    {
      id: "46f0c8b7-d951-4a23-86e4-b2a5d7c0f399",
      schoolYearId: ACTIVE_YEAR_ID,
      studentId: null,
      targetDays: 180,
    },
  ],
  daysOff: [
    {
      id: "71a9e5d4-b038-4f52-9c87-e4d6b1a3c5aa",
      schoolYearId: ACTIVE_YEAR_ID,
      studentId: null,
      name: "Noël",
      startDate: "2026-12-21",
      endDate: "2027-01-01",
    },
  ],
  scheduleItems: [
    {
      id: "e2c7d160-85fa-4b34-a9d1-30f8c6e2b4bb",
      studentId: ZOE_ID,
      weekday: 3,
      subjectId: SPANISH_ID,
      durationMinutes: 75,
      sortOrder: 0,
      isAway: true,
    },
  ],
  activityLogs: [
    {
      id: "19e8a3f5-c742-4d06-b8a3-67c1f9d0e2cc",
      studentId: MING_ID,
      subjectId: MUSIC_ID,
      date: "2026-03-08",
      durationMinutes: 720,
      note: null,
      source: "manual",
      isAway: false,
      createdAt: "2026-03-09T01:00:00.000Z",
      updatedAt: "2026-03-09T01:00:00.000Z",
    },
    {
      id: "a5f2c6e9-1d80-4793-8e5b-f9b4a0c3d7dd",
      studentId: ZOE_ID,
      subjectId: SPANISH_ID,
      date: "2026-12-16",
      durationMinutes: 75,
      note: '¿Qué tal?\nRead "Holes", ch. 2 🌱',
      source: "schedule",
      isAway: true,
      createdAt: "2026-12-16T20:00:00.000Z",
      updatedAt: "2026-12-17T15:30:00.000Z",
    },
  ],
};
