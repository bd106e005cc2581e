import { formatKrw } from "@hanjari/functions/domain/numberText";
import { difference, range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import Excerpt from "../common/Excerpt.jsx";
import PreviewTable from "./PreviewTable.jsx";

const ImportedBarsTable = ({ bars }) => {
	const { t } = useTranslation();

	const formatClosedWeekdays = ({ openingHours }) =>
		difference(
			range(7),
			openingHours.map(({ weekday }) => weekday),
		)
			.map((weekday) => t(`weekdays.${weekday}`))
			.join(", ");

	const columns = [
		{
			header: t("barFields.name"),
			className: "wrapping",
			renderCell: ({ name, address }) => (
				<Excerpt title={name} text={address} />
			),
		},
		{
			header: t("barFields.foodType"),
			renderCell: ({ foodType }) => t(`foodTypes.${foodType}`),
		},
		{
			header: t("barImport.position"),
			renderCell: ({ lat, lng }) => `${lat}, ${lng}`,
		},
		{
			header: t("bars.price"),
			className: "numeric",
			renderCell: ({ priceBand }) => formatKrw(priceBand),
		},
		{
			header: t("bars.seats"),
			className: "numeric",
			renderCell: ({ seats }) => seats,
		},
		{
			header: t("barForm.hours"),
			renderCell: ({ openingHours: [{ opens, closes }] }) =>
				`${opens}–${closes}`,
		},
		{ header: t("barForm.closed"), renderCell: formatClosedWeekdays },
		{ header: t("barImport.phone"), renderCell: ({ phone }) => phone },
	];
	return (
		<PreviewTable
			label={t("barImport.preview")}
			columns={columns}
			rows={bars}
		/>
	);
};

export default ImportedBarsTable;
