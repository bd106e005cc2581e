/** Where the emulators of `npm run dev` keep their data between runs. */
export const DATA_DIRECTORY = ".local/data";
