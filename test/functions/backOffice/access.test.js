import { setUpServer } from "../../support/server.js";

const server = setUpServer();

const MALFORMED_PAYLOAD_BY_NAME = {
	saveBar: { barId: "bar-1", changes: "name" },
	importBars: { bars: [null], status: "draft", isLastChunk: true },
	saveMenuItem: { barId: "bar-1", menuItemId: "item-1", changes: null },
	removeMenuItem: { menuItemId: "../bars/bar-1" },
	reorderMenuItems: { barId: "bar-1", menuItemIds: "item-1" },
	uploadBarPhoto: { barId: "bar-1", full: {} },
	deleteBarPhoto: { barId: "bar-1" },
	reorderBarPhotos: { barId: "bar-1", photoIds: [null] },
	assignOwner: { barId: "bar-1", memberCode: "ABC" },
	revokeOwner: { barId: "bar-1", userId: [] },
	answerInquiry: { inquiryId: "inquiry-1", answer: " " },
	saveFaq: { faqId: "faq-1" },
	deleteFaq: { faqId: "" },
	reorderFaqs: {},
};

describe.each(Object.entries(MALFORMED_PAYLOAD_BY_NAME))(
	"%s",
	(name, malformedPayload) => {
		test.each(["guest", "owner"])("refuses the role %s", async (role) => {
			const caller = await server.seedUser({ role });

			const callPromise = server.callAs(caller, name, {});

			await expect(callPromise).rejects.toMatchObject({
				details: { code: "PERMISSION_DENIED" },
			});
		});

		test("refuses a malformed payload", async () => {
			const operator = await server.seedOperator();

			const callPromise = server.callAs(operator, name, malformedPayload);

			await expect(callPromise).rejects.toMatchObject({
				details: { code: "INVALID_PAYLOAD" },
			});
		});
	},
);
