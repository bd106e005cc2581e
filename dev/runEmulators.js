// Runs empty emulators until Ctrl-C, so that one test file can be run many times.
import { startEmulators } from "./runner/emulators.js";

const emulators = await startEmulators();
console.log(`Emulators are ready; log: ${emulators.logPath}`);

process.once("SIGINT", emulators.stop);
process.once("SIGTERM", emulators.stop);
