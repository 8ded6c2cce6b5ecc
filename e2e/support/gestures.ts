import { expect, type Locator, type Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  down(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

const STEPS = 12;

export function mouse(page: Page): Pointer {
  return {
    down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  };
}

/** Real touches, which the browser may turn into a scroll. */
export async function finger(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove" | "touchEnd", ...touchPoints: Point[]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: (point) => touch("touchStart", point),
    move: (point) => touch("touchMove", point),
    up: () => touch("touchEnd"),
  };
}

async function boxOf(target: Locator) {
  // A trial click waits until the target is still and takes input.
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  return { ...box, centre: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

async function glide(page: Page, pointer: Pointer, from: Point, by: Point) {
  for (let step = 1; step <= STEPS; step++) {
    await pointer.move({ x: from.x + (by.x * step) / STEPS, y: from.y + (by.y * step) / STEPS });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function swipe(pointer: Pointer, target: Locator, by: Point) {
  const { centre } = await boxOf(target);
  await pointer.down(centre);
  await glide(target.page(), pointer, centre, by);
  await pointer.up();
}

/** Presses until the row lifts, which widens it, and lets it go over `onto`. */
export async function dragRow(pointer: Pointer, row: Locator, onto: Locator) {
  const end = (await boxOf(onto)).centre;
  const { centre, width } = await boxOf(row);
  await pointer.down(centre);
  await expect.poll(async () => (await row.boundingBox())!.width).toBeGreaterThan(width + 1);
  await glide(row.page(), pointer, centre, { x: 0, y: end.y - centre.y });
  await pointer.up();
}
