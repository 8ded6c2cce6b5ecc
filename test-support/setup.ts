import fc from "fast-check";

fc.configureGlobal({ seed: 20270106 });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
