import { screen } from "@testing-library/react-native";
import { setUpApp } from "../support/app";
import { openGuestTable } from "../support/guestTable";
import { pressButton } from "../support/interactions";
import { renderedIds } from "../support/renderProfiler";

// A function declaration, because jest.mock calls are hoisted above every const.
function mockWithProfiler(componentPath, getId) {
	return jest
		.requireActual("../support/renderProfiler")
		.profileModule(
			jest.requireActual(`../../src/components/${componentPath}`),
			getId,
		);
}

jest.mock("../../src/components/common/ScreenHeader", () =>
	mockWithProfiler("common/ScreenHeader"),
);
jest.mock("../../src/components/common/Chip", () =>
	mockWithProfiler("common/Chip"),
);
jest.mock("../../src/components/guest/table/ServiceCallPanel", () =>
	mockWithProfiler("guest/table/ServiceCallPanel"),
);
jest.mock("../../src/components/guest/table/RunningTotalCard", () =>
	mockWithProfiler("guest/table/RunningTotalCard"),
);
jest.mock("../../src/components/guest/table/CheckoutFooter", () =>
	mockWithProfiler("guest/table/CheckoutFooter"),
);
jest.mock("../../src/components/guest/table/TableMenuRow", () =>
	mockWithProfiler("guest/table/TableMenuRow", ({ menuItem }) => menuItem.name),
);

const app = setUpApp();

test("a cart tap renders only its own row and the total", async () => {
	await openGuestTable(app);
	await pressButton("Add Skewers");
	await screen.findByText("Swipe to pay ₩15,000");
	renderedIds.clear();

	await pressButton("Add Highball");
	await screen.findByText("Swipe to pay ₩25,000");

	expect(renderedIds).toEqual(new Set(["Highball", "CheckoutFooter"]));
});
