export const MIN_BUDGET_KRW = 1000;
export const MAX_BUDGET_KRW = 10_000_000;

/** Accepts "50000" and "50,000". Returns null for anything else, or out of range. */
export const parseBudgetKrw = (text) => {
	const digits = text.replace(/[\s,]/g, "");
	const amountKrw = Number(digits);
	const isInRange = amountKrw >= MIN_BUDGET_KRW && amountKrw <= MAX_BUDGET_KRW;
	return /^\d+$/.test(digits) && isInRange ? amountKrw : null;
};

/** Returns by how much ordering the cart would pass the budget, which may be null. */
export const calculateBudgetExcessKrw = ({ budgetKrw, spentKrw, cartKrw }) =>
	budgetKrw && cartKrw > 0 ? Math.max(0, spentKrw + cartKrw - budgetKrw) : 0;
