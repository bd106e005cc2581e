import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";

export default defineConfig({
	// The phone app and the back office share the repository's .env file.
	envDir: fileURLToPath(new URL("../..", import.meta.url)),
	build: {
		// MapLibre alone is 1 MB; only the bar editor loads it.
		chunkSizeWarningLimit: 1500,
		// Libraries' "use client" directives have no meaning without server rendering.
		rolldownOptions: { checks: { moduleLevelDirective: false } },
	},
});
