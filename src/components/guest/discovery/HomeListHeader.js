import { BarSort } from "@hanjari/functions/domain/barList";
import { useTranslation } from "react-i18next";
import Stack from "../../common/Stack";
import { useOptionSheet } from "../../common/useOptionSheet";
import ActiveReservationBanner from "../reservations/ActiveReservationBanner";
import SuspensionNotice from "../SuspensionNotice";
import BarFilterPanel from "./BarFilterPanel";
import BarListHeading from "./BarListHeading";

const HomeListHeader = ({ barCount, sort, onChangeSort }) => {
	const { t } = useTranslation();
	const showOptions = useOptionSheet();
	const formatSort = (value) => t(`home.sorts.${value}`);
	const sortName = formatSort(sort);

	const showSortOptions = () =>
		showOptions({
			title: t("home.sortTitle"),
			values: Object.values(BarSort),
			selectedValue: sort,
			formatValue: formatSort,
			onSelect: onChangeSort,
		});

	return (
		<Stack gap="md">
			<BarFilterPanel />
			<SuspensionNotice />
			<ActiveReservationBanner />
			<BarListHeading
				title={t("home.listTitle")}
				count={barCount}
				action={{
					label: sortName,
					accessibilityLabel: t("home.sortLabel", { sortName }),
					icon: "chevron-down",
					onPress: showSortOptions,
				}}
			/>
		</Stack>
	);
};

export default HomeListHeader;
