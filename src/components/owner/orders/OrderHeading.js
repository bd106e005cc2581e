import { useTranslation } from "react-i18next";
import SeatHeading from "../SeatHeading";

const OrderHeading = ({
	order: { seatLabel, orderNumber },
	...headingProps
}) => {
	const { t } = useTranslation();
	return (
		<SeatHeading
			seatLabel={seatLabel}
			title={t("owner.orders.number", { orderNumber })}
			{...headingProps}
		/>
	);
};

export default OrderHeading;
