import { screen } from "@testing-library/react-native";

import { button, press, showApp } from "@/test-support/screens";

import { DATABASE_NAME, openDatabase } from "@/src/storage/database";
import { databaseFiles, killApp, resetDatabase, sqlite } from "@/test-support/database";

test("a database of a newer version asks for an update", async () => {
  await openDatabase();
  sqlite().pragma("user_version = 999");
  await killApp();
  await showApp();
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
  expect(button("Add")).toBeNull();
});

test("a damaged database is explained and left alone, and can be tried again", async () => {
  const garbage = Buffer.alloc(4096, "x");
  await resetDatabase({ [DATABASE_NAME]: garbage });
  await showApp();
  expect(screen.getByText(/damaged/)).toBeOnTheScreen();
  expect(databaseFiles()[DATABASE_NAME]).toEqual(garbage);

  await resetDatabase();
  await press("Try again");
  expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
});
