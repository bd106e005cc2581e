import { TEST_ACCOUNTS } from "../seed/testAccounts.js";

/** The Google ID token claims that the dev back office signs in with. */
export const TEST_OPERATOR = {
	sub: TEST_ACCOUNTS.operator.providerSubject,
	email: "operator@hanjari.example",
};
