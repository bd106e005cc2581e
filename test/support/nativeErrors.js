/** Returns an error as a native module rejects with it. */
export const createNativeError = (code) =>
	Object.assign(new Error(`native call failed with code=${code}`), { code });
