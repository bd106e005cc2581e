import { sortBy } from "es-toolkit";
import sharp from "sharp";
import { getEmulatorFunctionsUrl } from "../../dev/addresses.js";
import { getPhotoUrl } from "../../functions/domain/photos.js";
import { setUpBackOffice } from "../support/backOffice.js";

const office = setUpBackOffice();

describe("photos", () => {
	const openPhotos = async (photoCount) => {
		const bar = await office.seedBar({ photoCount });
		await office.openAsOperator(`/bars/${bar.id}/photos`);
		return bar;
	};

	const getPhotoIds = async ({ id }) =>
		(await office.getRecord(`bars/${id}`)).photos;

	test("resizes an upload, which is then served as immutable", async () => {
		const bar = await openPhotos(0);
		const noise = { type: "gaussian", mean: 128, sigma: 80 };
		const image = sharp({
			create: {
				width: 2000,
				height: 1500,
				channels: 3,
				background: "black",
				noise,
			},
		});

		await office.chooseFiles({ "room.png": await image.png().toBuffer() });
		await office.waitForText("Photos 1 / 10");

		const [photoId] = await getPhotoIds(bar);
		const response = await office.page.request.get(
			getPhotoUrl(getEmulatorFunctionsUrl(), photoId, "full"),
		);
		expect(response.headers()["cache-control"]).toContain("immutable");
		expect(await sharp(await response.body()).metadata()).toMatchObject({
			format: "jpeg",
			width: 1440,
			height: 1080,
		});
	});

	test("reorders photos", async () => {
		const bar = await openPhotos(2);

		await office.pressButton("Move photo 2 earlier");
		await office.page
			.locator(`img[alt="photo 1"][src*="${bar.photos[1]}"]`)
			.waitFor();

		expect(await getPhotoIds(bar)).toEqual(bar.photos.toReversed());
	});

	test("deletes a photo", async () => {
		const bar = await openPhotos(2);

		await office.pressButton("Delete photo 1");
		await office.pressDialogButton("Delete");
		await office.waitForText("Photos 1 / 10");

		expect(await getPhotoIds(bar)).toEqual([bar.photos[1]]);
	});
});

describe("menu", () => {
	const openMenu = async () => {
		const bar = await office.seedBar();
		await office.seedMenuItem(bar, { name: "Highball", order: 0 });
		await office.seedMenuItem(bar, { name: "Sake", order: 1 });
		await office.openAsOperator(`/bars/${bar.id}/menu`);
	};

	const listMenuItems = async () =>
		sortBy(await office.listRecords("menuItems"), ["order"]);

	test("adds an item", async () => {
		await openMenu();

		await office.pressButton("Add an item");
		await office.fillFields({ "Item name": "Lager", "Price (₩)": "7000" });
		await office.chooseOption("Beer");
		await office.saveForm();

		expect((await listMenuItems())[2]).toMatchObject({
			name: "Lager",
			priceKrw: 7000,
			illustration: "beer",
		});
	});

	test("keeps an item sold out that sold out during its edit", async () => {
		await openMenu();
		await office.pressButton("Edit Highball");
		const [{ id }] = await listMenuItems();
		await office.updateRecord(`menuItems/${id}`, { available: false });

		await office.fillFields({ "Price (₩)": "9500" });
		await office.saveForm();

		expect((await listMenuItems())[0]).toMatchObject({
			priceKrw: 9500,
			available: false,
		});
	});

	test("reorders items", async () => {
		await openMenu();

		await office.pressButton("Move Sake earlier");
		await office.page.locator("tr:first-child", { hasText: "Sake" }).waitFor();

		expect(await listMenuItems()).toMatchObject([
			{ name: "Sake" },
			{ name: "Highball" },
		]);
	});

	test("deletes an item", async () => {
		await openMenu();

		await office.pressButton("Delete Highball");
		await office.pressDialogButton("Delete");

		expect(await office.waitForRows(1)).toEqual([
			expect.stringContaining("Sake"),
		]);
	});
});
