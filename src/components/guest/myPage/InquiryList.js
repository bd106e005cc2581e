import { InquiryStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useInquiries } from "../../../queries/support";
import { formatInstant } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Badge from "../../common/Badge";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import EmptyState from "../../common/EmptyState";
import QueryList from "../../common/QueryList";
import Row from "../../common/Row";
import SectionTitle from "../../common/SectionTitle";
import Stack from "../../common/Stack";
import IconCaption from "../IconCaption";

const InquiryCard = ({ inquiry }) => {
	const { t } = useTranslation();
	const isAnswered = inquiry.status === InquiryStatus.ANSWERED;
	return (
		<Card>
			<Row gap="sm">
				<Badge
					label={t(`support.statuses.${inquiry.status}`)}
					tone={isAnswered ? "success" : "warning"}
				/>
				<Caption>{formatInstant(inquiry.createdAt, "fullDate")}</Caption>
			</Row>
			<Stack gap="xs">
				<SectionTitle>{inquiry.subject}</SectionTitle>
				<AppText color="onSurfaceVariant">{inquiry.body}</AppText>
			</Stack>
			<Divider />
			{isAnswered ? (
				<Stack gap="xs">
					<AppText variant="captionStrong" color="primary">
						{t("support.answer")}
					</AppText>
					<AppText selectable>{inquiry.answer}</AppText>
				</Stack>
			) : (
				<IconCaption
					icon="notifications-outline"
					text={t("support.awaitingAnswer")}
				/>
			)}
		</Card>
	);
};

const InquiryList = () => {
	const { t } = useTranslation();
	const inquiriesQuery = useInquiries();
	return (
		<QueryList
			query={inquiriesQuery}
			renderItem={({ item }) => <InquiryCard inquiry={item} />}
			emptyState={
				<EmptyState
					illustration="inbox"
					title={t("support.emptyInquiriesTitle")}
					message={t("support.emptyMessage")}
				/>
			}
		/>
	);
};

export default InquiryList;
