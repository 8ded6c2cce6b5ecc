import { LineJoiner } from "./lineJoiner";

test.each([
  ["an exam-", "ple of it", "", "an example of it"],
  ["the INTRO-", "DUCTION", "", "the INTRODUCTION"],
  ["a well-", "known bay", "", "a well-known bay"],
  ["the high-", "est tide", "", "the highest tide"],
  ["an anti-", "American mood", "", "an anti-American mood"],
  ["a state-of-the-", "art lamp", "", "a state-of-the-art lamp"],
  ["the years 1990-", "1995", "", "the years 1990-1995"],
  ["send an e-", "mail", "", "send an e-mail"],
  ["both pre-", "and post-war", "", "both pre- and post-war"],
  ["they co-", "operate", "we co-operate too", "they co-operate"],
  ["a deep-", "water port", "in deep cold water now", "a deep-water port"],
  ["a light-", "house", "a light on the lighthouse or house top", "a lighthouse"],
  ["the har", "bour wall", "in the harbour now", "the harbour wall"],
  ["we walk in", "to town", "come into the hut in order to rest", "we walk in to town"],
  ["the tide—", "and the wind", "", "the tide—and the wind"],
  ["see https://example.org/tide-", "tables", "", "see https://example.org/tide-tables"],
  ["使うのは", "Linux だ", "", "使うのはLinux だ"],
])("%p and %p, beside %p", (line, next, elsewhere, joined) => {
  expect(new LineJoiner([elsewhere, line, next]).join([line, next])).toBe(joined);
});

test("a long document that never splits a word keeps its hyphens", () => {
  const lines = ["a never-", "failing light"];
  const rest = Array(100).fill("it was never dark");
  expect(new LineJoiner([...rest, ...lines]).join(lines)).toBe("a never-failing light");
});
