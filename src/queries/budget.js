import { ACCOUNT_STORAGE_PREFIX } from "../config/queryClient";
import { useStoredValue, writeStoredValue } from "./storedValue";

const BUDGET_KEY = `${ACCOUNT_STORAGE_PREFIX}budgetKrw`;

/** The guest's budget for one visit, or null. It never leaves the phone. */
export const useBudgetKrw = () => useStoredValue(BUDGET_KEY) ?? null;

export const setBudgetKrw = (budgetKrw) =>
	writeStoredValue(BUDGET_KEY, budgetKrw);
