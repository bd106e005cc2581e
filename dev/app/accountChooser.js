let openChooser = null;

/** Connects the fake sign-in providers to the sheet that lists the test accounts. */
export const accountChooser = {
	chooseAccount: (provider) =>
		new Promise((resolve, reject) =>
			openChooser({ provider, resolve, reject }),
		),
	setHandler: (handler) => {
		openChooser = handler;
	},
};
