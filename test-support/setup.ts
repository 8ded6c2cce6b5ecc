import { configureGlobal } from "fast-check";

configureGlobal({ seed: 20270106 });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// unpdf loads its build of pdf.js with import(), which Jest cannot run.
jest.mock("unpdf", () => ({ getResolvedPDFJS: async () => jest.requireActual("unpdf/pdfjs") }));

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
