import { shown, spoken } from "@/test-support/text";

import { sentencesOf } from "./sentences";

test.each([
  ["Tides vary.[12]", "Tides vary."],
  ["Tides vary [1]–[4], [7] by day [2, 3].", "Tides vary by day."],
  ["Tides vary.[citation needed]", "Tides vary."],
  ["潮は変わる[要出典]。", "潮は変わる。"],
  ["It covers 9 m².³", "It covers 9 m²."],
  ["See https://example.com/a/b?id=93 today.", "See example.com today."],
  [
    "See (www.example.org/tides), or http://ann@example.net:80/x.",
    "See (example.org), or example.net.",
  ],
  ["See https://example.org/wiki/Tide_(band).", "See example.org."],
  ["詳細はhttps://example.jp/a?b=1を見る。", "詳細はexample.jpを見る。"],
  ["• Mend the nets", "Mend the nets"],
  ["## Results", "Results"],
  ["*** START ***", "START"],
])("%s is shown whole and said as %s", (raw, said) => {
  expect(shown(raw)).toEqual([raw]);
  expect(spoken(raw)).toEqual([said]);
});

test.each([
  "She said it’s fine.",
  "In [1990] “[t]he sea” rose [sic] by a[0].",
  "-5 degrees is cold.",
  "Type <b>bold</b> and '); DROP TABLE item; -- here.",
])("%s is said as it stands", (raw) => {
  expect(spoken(raw)).toEqual([raw]);
});

test.each(["* * *", "----------", "「……」", "ーーーー", "🎉🎉", "[3]"])(
  "%s is passed over",
  (raw) => {
    expect(spoken(`It ends here.\n\n${raw}\n\nIt starts again.`)).toEqual([
      "It ends here.",
      "",
      "It starts again.",
    ]);
  },
);

test("an address too long for one sentence is still said once, as its host", () => {
  const said = spoken(`See https://example.com/${"a1,".repeat(300)}z today.`);
  expect(said.filter(Boolean)).toEqual(["See", "example.com", "today."]);
});

test("a page's note mark stays with its sentence, unspoken", () => {
  const paragraph = {
    text: "Tides vary.12 Boats wait.",
    readings: [{ start: 11, end: 13, spoken: "" }],
  };
  expect([...sentencesOf([paragraph])]).toMatchObject([
    { text: "Tides vary.12", spoken: "Tides vary." },
    { text: "Boats wait.", spoken: "Boats wait." },
  ]);
});
