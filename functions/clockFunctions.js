import { allowAnyone } from "./access.js";
import { defineCallable } from "./defineFunction.js";

export const getServerTime = defineCallable({
	authorize: allowAnyone,
	handler: ({ now }) => ({ nowMs: now.getTime() }),
});
