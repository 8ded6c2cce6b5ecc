import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { button, press, showApp } from "@/test-support/screens";

import { loadPlace } from "@/src/storage/progress";
import { failStatements, resetDatabase } from "@/test-support/database";
import { saveItem } from "@/test-support/sqlite/samples";

beforeEach(async () => {
  await resetDatabase();
  await saveItem("a");
});

test("the app opens even if the last played item can't be looked up", async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("Unreadable."));
  await showApp();
  expect(button("Add")).toBeOnTheScreen();
  expect(screen.getByText(/last played/)).toBeOnTheScreen();
});

test("damage that is met after launch gets the screen once, and what is intact stays in reach", async () => {
  await showApp();
  failStatements(/FROM sentence/, "database disk image is malformed");
  const meetDamage = () => act(() => expect(loadPlace("a")).rejects.toThrow());
  await meetDamage();
  expect(await screen.findByText(/their file is damaged/)).toBeOnTheScreen();
  expect(button("Add")).toBeNull();

  await press("Try again");
  await meetDamage();
  expect(screen.getAllByText("Title of a")).not.toEqual([]);
});
