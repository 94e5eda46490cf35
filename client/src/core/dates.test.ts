import { formatAge, formatDayAndTime } from "./dates";

const NOW = "2027-01-14T12:00:00";

it.each([
  ["2027-01-16T09:00:00", "Sat 16 Jan · 09:00"],
  ["2026-12-31T18:30:00", "Thu 31 Dec 2026 · 18:30"],
])("formats %s as %s", (date, expectedText) => {
  expect(formatDayAndTime(date, NOW)).toBe(expectedText);
});

it.each([
  ["2027-01-14T12:05:00", "Just now"],
  ["2027-01-14T11:55:00", "5 min ago"],
  ["2027-01-14T09:00:00", "3 h ago"],
  ["2027-01-13T09:00:00", "Yesterday"],
  ["2027-01-09T09:00:00", "Sat 9 Jan"],
])("formats the age of %s as %s", (date, expectedText) => {
  expect(formatAge(date, NOW)).toBe(expectedText);
});
