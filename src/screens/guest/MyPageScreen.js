import { Role } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import ListRow from "../../components/common/ListRow";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import TabHeader from "../../components/common/TabHeader";
import LanguageRow from "../../components/guest/myPage/LanguageRow";
import LegalDocumentRow from "../../components/guest/myPage/LegalDocumentRow";
import NoShowRow from "../../components/guest/myPage/NoShowRow";
import PointsBalanceCard from "../../components/guest/myPage/PointsBalanceCard";
import ProfileCard from "../../components/guest/myPage/ProfileCard";
import SignOutRow from "../../components/guest/myPage/SignOutRow";
import SuspensionNotice from "../../components/guest/SuspensionNotice";
import { useAccount } from "../../context/AccountContext";

const MyPageScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { user } = useAccount();

	const switchToOwnerMode = () =>
		navigation.getParent().reset({ routes: [{ name: "OwnerTabs" }] });

	const renderLink = (routeName, icon, titleKey) => (
		<ListRow
			icon={icon}
			title={t(titleKey)}
			onPress={() => navigation.navigate(routeName)}
		/>
	);

	return (
		<Screen header={<TabHeader title={t("myPage.title")} />}>
			<ScrollContent>
				<SuspensionNotice />
				<ProfileCard user={user} />
				{user.role === Role.OWNER && (
					<Button
						label={t("myPage.ownerMode")}
						icon="storefront-outline"
						variant="secondary"
						onPress={switchToOwnerMode}
					/>
				)}
				<PointsBalanceCard onPress={() => navigation.navigate("Points")} />
				<Card isList>
					{renderLink("PaymentMethods", "card-outline", "cards.title")}
					{renderLink("MyReviews", "star-outline", "myReviews.title")}
					{renderLink("SeatAlerts", "alarm-outline", "myPage.seatAlerts")}
					{renderLink(
						"Notifications",
						"notifications-outline",
						"myPage.notifications",
					)}
					<NoShowRow noShowCount={user.noShowCount} />
				</Card>
				<Card isList>
					<LanguageRow />
					{renderLink("ContactUs", "chatbubbles-outline", "support.title")}
					<LegalDocumentRow name="terms" icon="document-text-outline" />
					<LegalDocumentRow name="privacy" icon="shield-checkmark-outline" />
					<LegalDocumentRow name="location" icon="location-outline" />
				</Card>
				<Card isList>
					<SignOutRow />
					{renderLink(
						"Withdrawal",
						"person-remove-outline",
						"withdrawal.title",
					)}
				</Card>
			</ScrollContent>
		</Screen>
	);
};

export default MyPageScreen;
