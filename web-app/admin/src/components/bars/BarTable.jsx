import { formatKrw } from "@hanjari/functions/domain/numberText";
import { useTranslation } from "react-i18next";
import { useStations } from "../../queries/stations.js";
import { formatStationName } from "../../utils/formatters.js";
import PagedTable from "../common/PagedTable.jsx";
import BarStatusBadges from "./BarStatusBadges.jsx";
import BarSummary from "./BarSummary.jsx";

const BarTable = ({ query, empty }) => {
	const { t } = useTranslation();
	const stations = useStations();

	const getStationName = (bar) => {
		const station = stations.find(({ id }) => id === bar.nearestStationId);
		return station && formatStationName(station);
	};
	const columns = [
		{
			header: t("barFields.name"),
			renderCell: (bar) => <BarSummary bar={bar} />,
			className: "wrapping",
		},
		{
			header: t("barFields.foodType"),
			renderCell: (bar) => t(`foodTypes.${bar.foodType}`),
		},
		{ header: t("barFields.nearestStation"), renderCell: getStationName },
		{
			header: t("bars.price"),
			renderCell: (bar) => formatKrw(bar.priceBand),
			className: "numeric",
		},
		{
			header: t("bars.seats"),
			renderCell: (bar) => bar.seats,
			className: "numeric",
		},
		{
			header: t("common.status"),
			renderCell: (bar) => <BarStatusBadges bar={bar} />,
		},
	];
	return (
		<PagedTable
			label={t("sections.bars")}
			query={query}
			columns={columns}
			empty={empty}
		/>
	);
};

export default BarTable;
