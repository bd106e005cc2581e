/** Each can sign in through any of the three providers. */
export const TEST_ACCOUNTS = {
	newUser: {
		providerSubject: "demo-new-user",
		displayName: "정새봄",
		label: "New user",
	},
	guest: {
		providerSubject: "demo-guest",
		displayName: "김하늘",
		label: "Guest with history",
	},
	owner: {
		providerSubject: "demo-owner",
		displayName: "박도윤",
		label: "Owner of 달빛한잔",
	},
	operator: {
		providerSubject: "demo-operator",
		displayName: "이서진",
		label: "Operator",
	},
};
