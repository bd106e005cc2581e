import { MIN_SPENDABLE_POINTS } from "@hanjari/functions/domain/points";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../context/AccountContext";
import { formatPoints } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import BrandCard from "../BrandCard";

const PointsBalanceCard = ({ onPress }) => {
	const { t } = useTranslation();
	const { user } = useAccount();

	return (
		<BrandCard accessible onPress={onPress}>
			<Row gap="md">
				<Stack gap="xs" isFlexible>
					<AppText variant="captionStrong" color="onBrandVariant">
						{t("points.balance")}
					</AppText>
					<Row gap="xs">
						<AppText variant="display" color="onBrand">
							{formatPoints(user.pointsBalance)}
						</AppText>
						{onPress && <Icon name="chevron-forward" color="onBrand" />}
					</Row>
				</Stack>
				<Illustration name="coin" size={52} />
			</Row>
			<AppText variant="caption" color="onBrandVariant">
				{t("points.rule", { minimum: formatPoints(MIN_SPENDABLE_POINTS) })}
			</AppText>
		</BrandCard>
	);
};

export default PointsBalanceCard;
