import { fireEvent, screen } from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import { setUpApp } from "../support/app";
import { waitForPointsBalance } from "../support/guestTable";
import { pressButton, typeText } from "../support/interactions";
import { seedReview } from "../support/recordSeeds";

const REVIEW_TEXT = "조용해서 혼자 마시기 좋았어요.";
const REFUSAL_MESSAGE = "You've already reviewed this visit.";

const app = setUpApp();

const openComposer = async (status = "completed") => {
	const [guest, bar] = await Promise.all([app.seedGuest(), app.seedBar()]);
	const reservation = await app.seedReservation(guest, bar, { status });
	await app.launchAs(guest, "ReviewComposer", {
		reservationId: reservation.id,
	});
	return { guest, reservation };
};

const tapStar = async (rating) => {
	const stars = (await screen.findByLabelText("Rating")).findAllByType("Image");
	fireEvent.press(stars[rating - 1]);
};

const submitReview = async ({ rating = 4, text = REVIEW_TEXT } = {}) => {
	await tapStar(rating);
	await typeText("Your review", text);
	await pressButton("Submit and earn 100P");
};

test("acceptance check 11: a review earns 100 points", async () => {
	const { guest } = await openComposer();

	await submitReview();

	await waitForPointsBalance(app, guest, 100);
	expect(await app.listRecords("reviews")).toMatchObject([
		{ rating: 4, text: REVIEW_TEXT },
	]);
});

test("acceptance check 11: a second review of the same visit is refused", async () => {
	const { guest, reservation } = await openComposer();
	await submitReview();
	await pressButton("Done");
	await waitForPointsBalance(app, guest, 100);

	app.navigateTo("ReviewComposer", { reservationId: reservation.id });

	expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
	expect(screen.queryByText("Submit and earn 100P")).not.toBeOnTheScreen();
});

test("refuses a submission when another phone has just reviewed the visit", async () => {
	const { reservation } = await openComposer();
	await screen.findByLabelText("Rating");
	// Listeners stop, so the form stays; a transaction still reaches the server.
	await disableNetwork(app.services.firestore);
	await seedReview(app, reservation, { rating: 2 });

	await submitReview({ rating: 5 });

	expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
	expect(await app.listRecords("reviews")).toMatchObject([{ rating: 2 }]);
});

test("lists the review in My reviews with its bar and the owner's reply", async () => {
	const { guest, reservation } = await openComposer();
	await submitReview();
	await waitForPointsBalance(app, guest, 100);
	const [publicReview] = await app.listRecords("publicReviews");
	await app.callAs(
		await app.seedOwner({ id: reservation.barId }),
		"replyToReview",
		{
			publicReviewId: publicReview.id,
			reply: "또 들러 주세요.",
		},
	);

	app.navigateTo("MyReviews");

	expect(await screen.findByText("또 들러 주세요.")).toBeOnTheScreen();
	expect(screen.getByText(reservation.barName)).toBeOnTheScreen();
});

test("asks for a rating before submitting", async () => {
	await openComposer();
	await typeText("Your review", REVIEW_TEXT);

	await pressButton("Submit and earn 100P");

	expect(await screen.findByText("Choose a rating.")).toBeOnTheScreen();
});

test("does not count blank characters toward the minimum length", async () => {
	await openComposer();

	await submitReview({ text: `좋아요${"\u3164".repeat(10)}` });

	expect(
		await screen.findByText("Write at least 10 characters."),
	).toBeOnTheScreen();
});

test("a screen reader can adjust the rating", async () => {
	await openComposer();
	await tapStar(3);

	fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
		nativeEvent: { actionName: "increment" },
	});

	expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
		text: "4 out of 5 stars",
	});
});

test("asks before discarding a draft", async () => {
	await openComposer();
	await typeText("Your review", REVIEW_TEXT);

	await pressButton("Back");

	expect(await screen.findByText("Leave without finishing?")).toBeOnTheScreen();
});

test("offers no form before the visit has ended", async () => {
	await openComposer("seated");

	expect(await screen.findByText("Not ready for a review")).toBeOnTheScreen();
});
