import ReceiptScreen from "../../screens/guest/ReceiptScreen";
import ReviewComposerScreen from "../../screens/guest/ReviewComposerScreen";
import TableSessionScreen from "../../screens/guest/TableSessionScreen";

export const TABLE_ROUTES = {
	TableSession: TableSessionScreen,
	Receipt: ReceiptScreen,
	ReviewComposer: ReviewComposerScreen,
};
