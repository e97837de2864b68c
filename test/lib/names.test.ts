import { getInitial, getNameKey, nameSchema, sortByName } from "@/lib/names";

test.each([
  [" Ada ", "ada"],
  ["ZOË", "Zoe\u0308"],
  ["Straße", "STRASSE"],
])("%p and %p have the same name key", (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});

test("an accent distinguishes two names", () => {
  expect(getNameKey("Zoë")).not.toBe(getNameKey("Zoe"));
});

test("sortByName collates accents and letter case", () => {
  expect(sortByName([{ name: "Zoë" }, { name: "Éloïse" }, { name: "ben" }])).toEqual([
    { name: "ben" },
    { name: "Éloïse" },
    { name: "Zoë" },
  ]);
});

test.each([
  [0, false],
  [1, true],
  [60, true],
  [61, false],
])("a padded name of %i characters has validity %p", (length, isValid) => {
  expect(nameSchema.safeParse(` ${"x".repeat(length)} `).success).toBe(isValid);
});

test("getInitial keeps a surrogate pair whole", () => {
  expect(getInitial("🌱 Nature")).toBe("🌱");
});
