import { detectFileKind } from "@/lib/fileKind";

test.each([
  ["a complete backup", '{"format":"hoursprout-backup","formatVersion":1}'],
  ["a backup truncated in its rows", '{"format":"hoursprout-backup","tables":{"students":[{"id'],
  ["a backup truncated in its first property", '{"format":"hours'],
  ["a reformatted backup", '\n{\n  "createdAt": "",\n  "format": "hoursprout-backup"\n}'],
])("classifies %s as backup", (_, text) => {
  expect(detectFileKind(text)).toBe("backup");
});

test.each([
  ["commas", "Date,Minutes\n2027-01-04,45"],
  ["semicolons", "Date;Minutes\r\n2027-01-04;45"],
  ["tabs", "Date\tMinutes\r2027-01-04\t45"],
  ["a title in brackets", "[2026] Our school\n\nDate|Minutes"],
  ["the backup format name in a note", 'Date,Note\n2027-01-04,"hoursprout-backup"'],
])("classifies a table with %s as csv", (_, text) => {
  expect(detectFileKind(text)).toBe("csv");
});

test.each([
  ["an empty file", ""],
  ["text without a separator", "Dear diary"],
  ["another JSON object", '{"name":"Ada","grade":3}'],
  ["a JSON array of objects", '[\n  {"name":"Ada","grade":3}\n]'],
  ["HTML", "<!DOCTYPE html><p>a, b</p>"],
  ["a PDF", "%PDF-1.7\n1, 2"],
  ["binary data", "SQLite format 3\0, "],
])("classifies %s as unknown", (_, text) => {
  expect(detectFileKind(text)).toBe("unknown");
});
