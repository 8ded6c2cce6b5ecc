import { button, expect, expectOrder, openApp, openWithItems, row, test } from "./support/app";
import { dragRow, finger, mouse, swipe } from "./support/gestures";

const LEFT = { x: -140, y: 0 };
const RIGHT = { x: 140, y: 0 };

for (const [name, pointerOf] of Object.entries({ mouse, finger })) {
  test.describe(`by ${name}`, () => {
    test.use({ hasTouch: name === "finger" });
    test.beforeEach(({ page }) => openWithItems(page, ["Alpha", "Beta", "Gamma"]));

    test("a dragged order outlives a relaunch and decides what plays", async ({ page, speech }) => {
      const pointer = await pointerOf(page);
      await dragRow(pointer, row(page, "Alpha"), row(page, "Gamma"));
      await expectOrder(page, ["Beta", "Gamma", "Alpha"]);
      await dragRow(pointer, row(page, "Gamma"), row(page, "Beta"));
      await expectOrder(page, ["Gamma", "Beta", "Alpha"]);
      await expect(page.getByTestId("continue-card")).toContainText("Gamma");

      await openApp(page);
      await expectOrder(page, ["Gamma", "Beta", "Alpha"]);
      await button(page, "Play").click();
      for (const word of ["one", "two", "three"]) await speech.finish(`Gamma ${word}`);
      await speech.expectSpeaking("Beta");
    });

    test("a row that is lifted and let go stays, and can still be swiped", async ({ page }) => {
      const pointer = await pointerOf(page);
      await dragRow(pointer, row(page, "Beta"), row(page, "Beta"));
      await swipe(pointer, row(page, "Beta"), RIGHT);
      await expectOrder(page, ["Alpha", "Gamma"]);
    });

    test("a swipe to the right marks read, and unread again", async ({ page }) => {
      const pointer = await pointerOf(page);
      await swipe(pointer, row(page, "Beta"), RIGHT);
      await expectOrder(page, ["Alpha", "Gamma"]);
      await button(page, "All").click();
      await expect(row(page, "Beta")).toContainText("Read");
      await swipe(pointer, row(page, "Beta"), RIGHT);
      await expect(row(page, "Beta")).not.toContainText("Read");
      await row(page, "Beta").click();
      await expect(page.getByText("Beta two.")).toBeVisible();
    });

    test("rows can be dragged after the card above them has gone", async ({ page }) => {
      const pointer = await pointerOf(page);
      await button(page, "Play").click();
      await expect(page.getByTestId("continue-card")).toBeHidden();
      await dragRow(pointer, row(page, "Alpha"), row(page, "Beta"));
      await expectOrder(page, ["Beta", "Alpha", "Gamma"]);
      await dragRow(pointer, row(page, "Gamma"), row(page, "Alpha"));
      await expectOrder(page, ["Beta", "Gamma", "Alpha"]);
    });

    test("a short swipe does nothing, and opens nothing", async ({ page }) => {
      const pointer = await pointerOf(page);
      await swipe(pointer, row(page, "Alpha"), { x: -30, y: 0 });
      await swipe(pointer, row(page, "Gamma"), RIGHT);
      await expectOrder(page, ["Alpha", "Beta"]);
    });

    test("a swipe to the left deletes, with Undo", async ({ page }) => {
      await swipe(await pointerOf(page), row(page, "Beta"), LEFT);
      await expectOrder(page, ["Alpha", "Gamma"]);
      await button(page, "Undo").click();
      await expectOrder(page, ["Alpha", "Beta", "Gamma"]);
    });
  });
}

test("a dropped row is never drawn back in its old place", async ({ page }) => {
  await openWithItems(page, ["Alpha", "Beta", "Gamma"]);
  const tops = await row(page, "Alpha").evaluateHandle((alpha) => {
    const seen: number[] = [];
    const watch = () => {
      seen.push(alpha.getBoundingClientRect().top);
      requestAnimationFrame(watch);
    };
    addEventListener("pointerup", watch, { once: true });
    return seen;
  });
  const middle = (await row(page, "Beta").boundingBox())!.y;
  await dragRow(mouse(page), row(page, "Alpha"), row(page, "Gamma"));
  await expect(page.getByTestId("continue-card")).toContainText("Beta");
  const seen = await tops.jsonValue();
  expect(seen.length).toBeGreaterThan(1);
  expect(Math.min(...seen)).toBeGreaterThan(middle);
  expect(Math.max(...seen) - Math.min(...seen)).toBeLessThan(20);
});

test("with reduced motion, rows are still dragged and swiped", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openWithItems(page, ["Alpha", "Beta", "Gamma"]);
  await dragRow(mouse(page), row(page, "Alpha"), row(page, "Beta"));
  await expectOrder(page, ["Beta", "Alpha", "Gamma"]);
  await swipe(mouse(page), row(page, "Beta"), LEFT);
  await expectOrder(page, ["Alpha", "Gamma"]);
});

test.describe("on a short touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test("a finger scrolls the list, and can then drag in it", async ({ page }) => {
    await openWithItems(page, ["Alpha", "Beta", "Gamma", "Delta", "Omega"]);
    const pointer = await finger(page);
    await expect(row(page, "Delta")).not.toBeInViewport();
    await swipe(pointer, row(page, "Beta"), { x: 0, y: -360 });
    await expect(row(page, "Delta")).toBeInViewport();

    await dragRow(pointer, row(page, "Omega"), row(page, "Delta"));
    await expectOrder(page, ["Alpha", "Beta", "Gamma", "Omega", "Delta"]);
    // Rows that have moved are measured anew, while the list is scrolled.
    await dragRow(pointer, row(page, "Omega"), row(page, "Gamma"));
    await expectOrder(page, ["Alpha", "Beta", "Omega", "Gamma", "Delta"]);
  });
});
