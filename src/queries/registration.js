import { useCallable } from "./writes";

export const useRegisterAccount = () =>
	useCallable("registerAccount", { meta: { handlesOwnErrors: true } });
