import { readdirSync } from "node:fs";
import { resolve } from "node:path";

/**
 * Runs each exported function of each file in `directory` whose
 * "<file>/<function>" matches `filter`. Returns the names of those that failed.
 */
export const captureScenes = async ({ directory, filter, openDevice }) => {
	const failedNames = [];
	let device;

	for (const fileName of readdirSync(directory)) {
		for (const [sceneName, runScene] of Object.entries(
			await import(resolve(directory, fileName)),
		)) {
			const name = `${fileName}/${sceneName}`;
			if (!filter.test(name)) continue;

			device ??= await openDevice();
			try {
				await device.resetScene();
				await runScene(device);
				console.log(`Captured ${name}`);
			} catch (error) {
				console.error(`Failed ${name}: ${error.message}`);
				await device.page.screenshot({
					path: `screenshots/failed/${sceneName}.png`,
				});
				failedNames.push(name);
			}
		}
	}
	return failedNames;
};
