import { UserError } from "@/src/data/userError";

/** In a file of its own, so that it can be recognised without loading the PDF reader. */
export class ScanError extends UserError {
  constructor() {
    super("This PDF has no selectable text.");
  }
}
