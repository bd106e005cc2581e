import { expectRefusal } from "../support/refusals.js";
import { DEFAULT_NOW } from "../support/time.js";
import {
	BAR,
	GUEST,
	OWNER,
	REVIEW_TEXT,
	setUpVisitServer,
	VISIT_ID,
} from "../support/visitServer.js";

const REVIEW_PATH = `reviews/${VISIT_ID}`;

const server = setUpVisitServer();

const getBar = () => server.getRecord(`bars/${BAR.id}`);

beforeEach(() => server.seedVisit("completed"));

describe("publishReview", () => {
	test("publishes normalized text with a masked name and no user or reservation id", async () => {
		await server.submitReview({ text: ` ${REVIEW_TEXT.normalize("NFD")}\n` });

		expect(await server.listRecords("publicReviews")).toEqual([
			{
				id: expect.not.stringContaining(VISIT_ID),
				barId: BAR.id,
				authorName: "김**",
				rating: 4,
				text: REVIEW_TEXT,
				reply: null,
				createdAt: DEFAULT_NOW,
			},
		]);
	});

	test("adds 100 points and one rating, also when the trigger is repeated", async () => {
		await server.submitReview();

		await server.runCreateTrigger("publishReview", REVIEW_PATH);

		expect(await server.getGuest()).toMatchObject({ pointsBalance: 100 });
		expect(await getBar()).toMatchObject({ ratingSum: 4, reviewCount: 1 });
	});

	test("queues the bar's catalog update", async () => {
		await server.submitReview();

		expect(await server.listRecords("catalogUpdates")).toMatchObject([
			{ barIds: [BAR.id] },
		]);
	});

	test.each([
		["ten Hangul fillers", { text: "\u3164".repeat(10) }],
		["nine decomposed syllables", { text: "한".repeat(9).normalize("NFD") }],
		["a rating of 6", { rating: 6 }],
		["another user as its author", { userId: OWNER.id }],
		["another bar", { barId: "bar-2" }],
	])("discards a review with %s, for no points", async (_, fields) => {
		expect(await server.submitReview(fields)).toBeNull();
		expect(await server.listRecords("pointEntries")).toEqual([]);
	});

	test.each([
		["an unfinished visit", `reservations/${VISIT_ID}`, "seated"],
		["a withdrawn author", `users/${GUEST.id}`, "withdrawn"],
	])("discards the review of %s", async (_, path, status) => {
		await server.updateRecord(path, { status });

		expect(await server.submitReview()).toBeNull();
	});
});

describe("a published review", () => {
	let publicReviewId;

	const replyToReview = (reply) =>
		server.callAs(OWNER, "replyToReview", { publicReviewId, reply });
	const reportReview = (user) =>
		server.callAs(user, "reportReview", { publicReviewId, reason: "spam" });
	const resolveReport = async (shouldHide) =>
		server.callAs(await server.seedOperator(), "resolveReviewReport", {
			publicReviewId,
			shouldHide,
		});
	const getPublicReview = () =>
		server.getRecord(`publicReviews/${publicReviewId}`);
	const getReport = () => server.getRecord(`reviewReports/${publicReviewId}`);

	beforeEach(async () => {
		({ publicReviewId } = await server.submitReview());
	});

	test("shows the owner's reply to everyone and to its author", async () => {
		await replyToReview("또 오세요");

		expect(await getPublicReview()).toMatchObject({ reply: "또 오세요" });
		expect(await server.getRecord(REVIEW_PATH)).toMatchObject({
			reply: "또 오세요",
		});
	});

	test("takes a reply after its author has withdrawn", async () => {
		await server.callAs(GUEST, "withdrawAccount");

		await replyToReview("또 오세요");

		expect(await getPublicReview()).toMatchObject({ reply: "또 오세요" });
	});

	test("counts each reporter once", async () => {
		await reportReview(OWNER);

		await reportReview(OWNER);

		expect(await getReport()).toMatchObject({
			status: "open",
			text: REVIEW_TEXT,
			reports: [{ userId: OWNER.id, reason: "spam" }],
		});
	});

	describe("that an operator keeps", () => {
		beforeEach(async () => {
			await reportReview(OWNER);
			await resolveReport(false);
		});

		test("stays public", async () => {
			expect(await getReport()).toMatchObject({ status: "kept" });
			expect(await getPublicReview()).not.toBeNull();
		});

		test("is reopened by a new reporter", async () => {
			await reportReview(await server.seedUser());

			expect(await getReport()).toMatchObject({ status: "open" });
		});
	});

	describe("that an operator hides", () => {
		beforeEach(async () => {
			await reportReview(OWNER);
			await resolveReport(true);
		});

		test("remains visible only to its author", async () => {
			expect(await getPublicReview()).toBeNull();
			expect(await server.getRecord(REVIEW_PATH)).toMatchObject({
				status: "hidden",
			});
		});

		test("leaves the bar's rating once, also when hidden again", async () => {
			await resolveReport(true);

			expect(await getBar()).toMatchObject({ ratingSum: 0, reviewCount: 0 });
		});

		test("is not published again by a repeated trigger", async () => {
			await server.runCreateTrigger("publishReview", REVIEW_PATH);

			expect(await server.listRecords("publicReviews")).toEqual([]);
		});

		test("can no longer be reported", async () => {
			await expectRefusal(reportReview(GUEST), "NOT_FOUND");
		});

		test("is erased when its author withdraws", async () => {
			await server.callAs(GUEST, "withdrawAccount");

			expect(await server.getRecord(REVIEW_PATH)).toBeNull();
		});
	});
});
