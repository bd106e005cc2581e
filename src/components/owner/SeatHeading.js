import { useTranslation } from "react-i18next";
import TileHeading from "./TileHeading";

const SeatHeading = ({ seatLabel, ...headingProps }) => {
	const { t } = useTranslation();
	return (
		<TileHeading
			tileText={seatLabel}
			tileLabel={t("owner.seat", { seatLabel })}
			{...headingProps}
		/>
	);
};

export default SeatHeading;
