import { range } from "es-toolkit";
import { setUpOperatorServer } from "../../support/operatorServer.js";
import { expectRefusal } from "../../support/refusals.js";

const server = setUpOperatorServer();

const buildJpeg = (byteCount) =>
	Buffer.concat([Buffer.from([0xff, 0xd8, 0xff])], byteCount);

const uploadPhoto = (bar, full = buildJpeg(100)) =>
	server.callAsOperator("uploadBarPhoto", {
		barId: bar.id,
		full: full.toString("base64"),
		thumbnail: buildJpeg(10).toString("base64"),
	});

const getPhotoIds = async (bar) =>
	(await server.getRecord(`bars/${bar.id}`)).photos;

test("stores both sizes of a photo", async () => {
	const bar = await server.seedBar();

	const { photoId } = await uploadPhoto(bar);

	expect(await server.listRecords("barPhotos")).toEqual([
		{
			id: photoId,
			barId: bar.id,
			full: buildJpeg(100),
			thumbnail: buildJpeg(10),
		},
	]);
});

test("makes the first photo the bar's cover in the catalog", async () => {
	const { photoId } = await uploadPhoto(await server.seedBar());

	expect(await server.applyCatalogUpdates()).toMatchObject([{ photoId }]);
});

test("adds a photo once when its upload is repeated", async () => {
	const bar = await server.seedBar();
	const { photoId } = await uploadPhoto(bar);

	await uploadPhoto(bar);

	expect(await getPhotoIds(bar)).toEqual([photoId]);
});

test.each([
	["another format", Buffer.from("<svg></svg>")],
	["a JPEG over 500 KB", buildJpeg(500 * 1024 + 1)],
])("refuses %s", async (_description, bytes) => {
	const bar = await server.seedBar();

	await expectRefusal(uploadPhoto(bar, bytes), "PHOTO_INVALID");
});

test("refuses an eleventh photo", async () => {
	const bar = await server.seedBar({ photos: range(10).map(String) });

	await expectRefusal(uploadPhoto(bar), "PHOTO_LIMIT_REACHED", { limit: 10 });
});

test("refuses a photo of a missing bar", async () => {
	await expectRefusal(uploadPhoto({ id: "missing" }), "NOT_FOUND");
});

test("deletes a photo with its bytes", async () => {
	const bar = await server.seedBar();
	const { photoId } = await uploadPhoto(bar);

	await server.callAsOperator("deleteBarPhoto", { barId: bar.id, photoId });

	expect(await getPhotoIds(bar)).toEqual([]);
	expect(await server.listRecords("barPhotos")).toEqual([]);
});

test("does not delete another bar's photo", async () => {
	const { photoId } = await uploadPhoto(await server.seedBar());
	const otherBar = await server.seedBar();

	await server.callAsOperator("deleteBarPhoto", {
		barId: otherBar.id,
		photoId,
	});

	expect(await server.listRecords("barPhotos")).toHaveLength(1);
});

test("neither adds nor drops a photo when reordering", async () => {
	const bar = await server.seedBar({ photos: ["a", "b", "c"] });

	await server.callAsOperator("reorderBarPhotos", {
		barId: bar.id,
		photoIds: ["b", "foreign", "b", "a"],
	});

	expect(await getPhotoIds(bar)).toEqual(["b", "a", "c"]);
});
