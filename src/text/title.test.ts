import { suggestTitle } from "./title";

test.each([
  ["\n\n  Results\n\nSales rose.", "Results"],
  ["Dr. Reed sailed. It rained.", "Dr. Reed sailed."],
  ["* * *\n\n薔薇《ばら》が咲く。散る。", "薔薇が咲く。"],
  ["* * *", "* * *"],
  [" \n　\n", ""],
  ["harbour ".repeat(30), `${"harbour ".repeat(10).trim()}…`],
  ["𠮷".repeat(5_000_000), `${"𠮷".repeat(39)}…`],
])("title %#", (raw, title) => {
  expect(suggestTitle(raw)).toBe(title);
});
