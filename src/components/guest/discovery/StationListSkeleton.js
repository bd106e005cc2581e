import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../../utils/styles/theme";
import Row from "../../common/Row";
import Skeleton from "../../common/Skeleton";
import Stack from "../../common/Stack";

const ROW_COUNT = 6;

const StationListSkeleton = () => {
	const { t } = useTranslation();
	return (
		<Stack
			gap="xl"
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
			style={styles.list}
		>
			{range(ROW_COUNT).map((index) => (
				<Row key={index}>
					<Stack gap="sm" isFlexible>
						<Skeleton width="30%" />
						<Skeleton width="45%" height={12} />
					</Stack>
					<Skeleton width={22} height={22} borderRadius={RADIUS.full} />
				</Row>
			))}
		</Stack>
	);
};

const styles = StyleSheet.create({
	list: { padding: SPACING.gutter },
});

export default StationListSkeleton;
