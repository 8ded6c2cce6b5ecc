import { textPdf } from "@/test-support/pdfs";

import { readPdf } from "./readPdf";

test("reads English and Japanese", async () => {
  const { paragraphs } = await readPdf(textPdf([["Tides vary."], ["潮は満ちる。"]]));
  expect(paragraphs).toEqual([{ text: "Tides vary." }, { text: "潮は満ちる。" }]);
});
