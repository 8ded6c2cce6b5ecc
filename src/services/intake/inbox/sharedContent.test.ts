import { readShare } from "./sharedContent";

const URL = "https://example.com/tides";

test.each([
  ["a bare address", URL],
  ["white space around it", ` ${URL}\n`],
  ["a title before it", `How tides work - Example ${URL}`],
  ["a title on the line above", `How tides work\n${URL}`],
  ["a title after it", `${URL} How tides work`],
  ["a Japanese title with no space", `潮のしくみ${URL}`],
  ["tracking and a fragment", `${URL}?utm_source=share#top`],
  ["a bare link to a selection", `${URL}#:~:text=Tides`],
])("a link with %s", (_, shared) => {
  expect(readShare(shared)).toEqual({ kind: "link", url: URL });
});

test.each([
  ["no address", "Tides vary. So do winds."],
  ["something that only looks like a host", "Node.js"],
  ["an address inside", `See ${URL} for the tables.`],
  ["two addresses", `${URL}\n${URL}/2`],
  ["a long passage and its source", `${"Tides vary. ".repeat(30)}\n${URL}`],
])("text with %s is kept whole", (_, text) => {
  expect(readShare(text)).toEqual({ kind: "text", text });
});

test("a selection shared by Chrome loses the quotes and the link that Chrome adds", () => {
  expect(readShare(`"Tides vary.\nSo do winds."\n ${URL}#:~:text=Tides,winds`)).toEqual({
    kind: "text",
    text: "Tides vary.\nSo do winds.",
  });
});

test.each([
  [" \n", /no text/],
  ["https://me:secret@example.com/", /password/],
])("%j is refused", (shared, reason) => {
  expect(() => readShare(shared)).toThrow(reason);
});
