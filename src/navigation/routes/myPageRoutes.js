import AddCardScreen from "../../screens/guest/AddCardScreen";
import ContactUsScreen from "../../screens/guest/ContactUsScreen";
import InquiryComposerScreen from "../../screens/guest/InquiryComposerScreen";
import MyReviewsScreen from "../../screens/guest/MyReviewsScreen";
import PaymentMethodsScreen from "../../screens/guest/PaymentMethodsScreen";
import PointsScreen from "../../screens/guest/PointsScreen";
import WithdrawalScreen from "../../screens/guest/WithdrawalScreen";

export const MY_PAGE_ROUTES = {
	Points: PointsScreen,
	PaymentMethods: PaymentMethodsScreen,
	AddCard: AddCardScreen,
	MyReviews: MyReviewsScreen,
	ContactUs: ContactUsScreen,
	InquiryComposer: InquiryComposerScreen,
	Withdrawal: WithdrawalScreen,
};
