import { readdirSync, rmSync } from "node:fs";
import { basename, resolve } from "node:path";

/** Resolves to whether the scene ran to its end with no uncaught error in the page. */
const captureScene = async (device, name, runScene) => {
	const failurePath = `screenshots/failed/${name}.png`;
	const errors = [];
	const recordError = (error) => errors.push(error);
	rmSync(failurePath, { force: true });

	await device.resetScene();
	device.page.on("pageerror", recordError);
	await runScene(device).catch(recordError);
	device.page.off("pageerror", recordError);

	if (errors.length > 0) {
		console.error(`Failed ${name}: ${errors[0].stack}`);
		await device.page.screenshot({ path: failurePath });
		return false;
	}
	console.log(`Captured ${name}`);
	return true;
};

/**
 * Runs each exported function of each file in `directory` whose
 * "<directory>/<file>/<function>" matches `filter`. Returns the names of those that failed.
 */
export const captureScenes = async ({ directory, filter, openDevice }) => {
	const failedNames = [];
	let device;

	for (const fileName of readdirSync(directory)) {
		for (const [sceneName, runScene] of Object.entries(
			await import(resolve(directory, fileName)),
		)) {
			const name = `${basename(directory)}/${basename(fileName, ".js")}/${sceneName}`;
			if (!filter.test(name)) continue;

			device ??= await openDevice();
			if (!(await captureScene(device, name, runScene))) failedNames.push(name);
		}
	}
	return failedNames;
};
