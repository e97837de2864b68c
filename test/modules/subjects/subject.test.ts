import { pickUnusedColor, subjectInputSchema } from "@/modules/subjects/model/subject";
import { listSubjectSuggestions } from "@/modules/subjects/model/subjectSuggestion";
import { describeSubjectDeletion, describeTypeDeletion } from "@/modules/subjects/model/usage";
import { ACCENT_OPTIONS } from "@/theme/accents";

test.each([
  [0, false],
  [1, true],
  [60, true],
  [61, false],
])("subjectInputSchema: a padded name of %i characters is valid: %s", (length, expected) => {
  const input = { name: ` ${"a".repeat(length)} `, typeId: "core", color: "#2B5797" };

  expect(subjectInputSchema.safeParse(input).success).toBe(expected);
});

describe("pickUnusedColor", () => {
  test("returns the first color that is not in usedColors", () => {
    expect(pickUnusedColor(["#2B5797", "#00705E"])).toBe("#B02F5A");
  });

  test("cycles once every color is in use", () => {
    const allColors = ACCENT_OPTIONS.map(({ color }) => color);

    expect(pickUnusedColor([...allColors, "#2B5797"])).toBe("#B02F5A");
  });
});

test("listSubjectSuggestions omits an existing name in any letter case", () => {
  const suggestions = listSubjectSuggestions([{ name: "MATH" }, { name: "reading" }]);

  expect(suggestions[0]).toEqual({ name: "Science", typeName: "Core" });
});

test.each([
  [0, 0, "It has no logs and isn't on any schedule."],
  [0, 2, "It will also be removed from 2 weekly schedules."],
  [
    1200,
    2,
    "It has 1,200 logs. An archived subject is hidden when you log, and its hours stay in your records.",
  ],
])("describeSubjectDeletion with %i logs and %i schedules", (logCount, scheduleCount, expected) => {
  expect(describeSubjectDeletion({ logCount, scheduleCount })).toBe(expected);
});

test.each([
  [0, 0, 0, "It has no subjects or goals."],
  [0, 0, 2, "Its 2 goals will be deleted too. Your other goals won't change."],
  [1, 0, 2, "It has 1 subject. Move that subject to another type first."],
  [3, 1, 0, "It has 3 subjects (1 archived). Move them to another type first."],
])(
  "describeTypeDeletion with %i subjects, %i archived, and %i goals",
  (subjectCount, archivedSubjectCount, goalCount, expected) => {
    expect(describeTypeDeletion({ subjectCount, archivedSubjectCount, goalCount })).toBe(expected);
  },
);
