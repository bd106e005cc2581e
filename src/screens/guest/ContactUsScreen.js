import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button";
import Footer from "../../components/common/Footer";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import Stack from "../../components/common/Stack";
import TabStrip from "../../components/common/TabStrip";
import FaqList from "../../components/guest/myPage/FaqList";
import InquiryList from "../../components/guest/myPage/InquiryList";

const TABS = ["faqs", "inquiries"];

const ContactUsScreen = ({ navigation, route }) => {
	const { t } = useTranslation();
	const selectedTab = route.params?.tab ?? "faqs";

	return (
		<Screen header={<ScreenHeader title={t("support.title")} />}>
			<TabStrip
				options={TABS.map((tab) => ({
					value: tab,
					label: t(`support.tabs.${tab}`),
				}))}
				value={selectedTab}
				onChange={(tab) => navigation.setParams({ tab })}
			/>
			<Stack isFlexible>
				{selectedTab === "faqs" ? <FaqList /> : <InquiryList />}
			</Stack>
			<Footer>
				<Button
					label={t("support.compose")}
					onPress={() => navigation.navigate("InquiryComposer")}
				/>
			</Footer>
		</Screen>
	);
};

export default ContactUsScreen;
