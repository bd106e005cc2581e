import { rmSync } from "node:fs";
import { DATA_DIRECTORY } from "./runner/dataDirectory.js";

rmSync(DATA_DIRECTORY, { recursive: true, force: true });
console.log("Deleted the local data. The next `npm run dev` seeds it again.");
