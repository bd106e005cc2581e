import { useUserHistory } from "./userRecords";

export const usePointEntries = () => useUserHistory("pointEntries");
