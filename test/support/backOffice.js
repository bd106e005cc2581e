import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { retry } from "es-toolkit";
import sirv from "sirv";
import { getPorts, LOOPBACK_HOST } from "../../dev/addresses.js";
import { connectBackend } from "./backend.js";
import { linkTestSignIn, listCatalogBars } from "./backOfficeData.js";
import { OUTPUT_DIRECTORY } from "./buildBackOffice.js";
import { launchChromium } from "./chromium.js";

const POLLING_OPTIONS = { retries: 240, delay: 250 };

export const openBackOfficePage = (browser, options) =>
	browser.newPage({
		baseURL: `http://${LOOPBACK_HOST}:${getPorts().admin}`,
		locale: "en-US",
		viewport: { width: 1280, height: 800 },
		...options,
	});

/** What an operator does on `page`, by the English labels. */
export const createOperatorActions = (page, backend) => {
	const pressButton = (name) =>
		page.getByRole("button", { name, exact: true }).click();

	const signInAs = async (user, path) => {
		await linkTestSignIn(backend, user);
		await page.goto(path);
		await pressButton("Continue with Google");
	};

	return {
		pressButton,
		signInAs,
		openAsOperator: async (path) => {
			await signInAs(await backend.seedOperator(), path);
			await page.getByRole("navigation", { name: "Main" }).waitFor();
		},
		pressDialogButton: (name) =>
			page
				.getByRole("dialog")
				.getByRole("button", { name, exact: true })
				.click(),
		saveForm: async () => {
			await pressButton("Save");
			await page.getByText("Saved", { exact: true }).waitFor();
		},
		followLink: (name) =>
			page.getByRole("link", { name, exact: true }).first().click(),
		chooseOption: (name) =>
			page.getByRole("radio", { name, exact: true }).click(),
		fillFields: async (valueByLabel) => {
			for (const [label, value] of Object.entries(valueByLabel))
				await page.getByLabel(label, { exact: true }).fill(value);
		},
		chooseFiles: (contentByName) =>
			page.locator("input[type=file]").setInputFiles(
				Object.entries(contentByName).map(([name, content]) => ({
					name,
					mimeType: "",
					buffer: Buffer.from(content),
				})),
			),
		waitForText: (text) => page.getByText(text).first().waitFor(),
		/** Resolves to the text of each row, once the table has `rowCount` rows. */
		waitForRows: async (rowCount) => {
			await page.waitForFunction(
				(count) =>
					globalThis.document.querySelectorAll(
						"table:not([aria-busy=true]) tbody tr",
					).length === count,
				rowCount,
			);
			return page.locator("tbody tr").allInnerTexts();
		},
		downloadText: async (buttonName) => {
			const [download] = await Promise.all([
				page.waitForEvent("download"),
				pressButton(buttonName),
			]);
			return readFile(await download.path(), "utf8");
		},
	};
};

const serveBuild = async () => {
	const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true }));
	server.listen(getPorts().admin, LOOPBACK_HOST);
	await once(server, "listening");
	return server;
};

/**
 * Serves the built back office to a test file. Each test gets an empty
 * backend and a new `page`, and fails on an uncaught error in it.
 */
export const setUpBackOffice = () => {
	const backend = connectBackend();
	const waitForCatalogBars = (barCount) =>
		retry(async () => {
			const bars = await listCatalogBars(backend);
			expect(bars).toHaveLength(barCount);
			return bars;
		}, POLLING_OPTIONS);
	const office = { ...backend, waitForCatalogBars };
	let server;

	beforeAll(async () => {
		server = await serveBuild();
		office.browser = await launchChromium();
	});
	beforeEach(async () => {
		await backend.resetBackend();
		office.page = await openBackOfficePage(office.browser);
		Object.assign(office, createOperatorActions(office.page, backend));
	});
	afterEach(async () => {
		const pageErrors = await office.page.pageErrors();
		await office.page.close();
		expect(pageErrors).toEqual([]);
	});
	afterAll(async () => {
		await office.browser.close();
		server.close();
		await backend.firestore.terminate();
	});

	return office;
};
