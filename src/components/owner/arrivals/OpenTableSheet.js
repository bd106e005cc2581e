import { getLatestAdultBirthYear } from "@hanjari/functions/domain/age";
import { seatLabelSchema } from "@hanjari/functions/domain/tableSessions";
import { normalizeText } from "@hanjari/functions/domain/text";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useOpenTableSession } from "../../../queries/barReservations";
import { useNow } from "../../../queries/clock";
import { getFormErrors } from "../../../utils/formValidation";
import { showSuccessToast } from "../../../utils/toast";
import Button from "../../common/Button";
import FormField from "../../common/FormField";
import Notice from "../../common/Notice";
import Sheet from "../../common/Sheet";
import SeatPicker from "./SeatPicker";

const formSchema = object({ seatLabel: seatLabelSchema });

const OpenTableSheet = ({ reservation, labelsInUse, onClose }) => {
	const { t } = useTranslation();
	const { id: reservationId, guestName } = reservation;
	const year = getLatestAdultBirthYear(useNow());
	const opening = useOpenTableSession({
		onSuccess: () =>
			showSuccessToast(t("owner.openTable.opened", { guestName })),
	});
	const form = useFormik({
		initialValues: { seatLabel: "" },
		validate: (values) => getFormErrors(formSchema, values),
		onSubmit: (values) => opening.mutate({ reservationId, ...values }),
	});
	const seatLabel = normalizeText(form.values.seatLabel);

	const footer = (
		<Button
			label={t(
				seatLabel ? "owner.openTable.submit" : "owner.openTable.seatRequired",
			)}
			disabled={!seatLabel}
			isLoading={opening.isPending || opening.isSuccess}
			onPress={form.submitForm}
		/>
	);

	return (
		<Sheet
			title={t("owner.openTable.title", { guestName })}
			footer={footer}
			onClose={onClose}
		>
			<Notice
				icon="id-card"
				title={t("owner.openTable.adultYear", { year })}
				message={t("owner.openTable.idHint")}
			/>
			<SeatPicker
				value={seatLabel}
				labelsInUse={labelsInUse}
				onChange={form.handleChange("seatLabel")}
			/>
			<FormField
				form={form}
				name="seatLabel"
				label={t("owner.openTable.seatLabel")}
				placeholder={t("owner.openTable.seatPlaceholder")}
				hint={
					labelsInUse.includes(seatLabel) && t("owner.openTable.sharedSeat")
				}
				autoCapitalize="characters"
				autoCorrect={false}
				returnKeyType="done"
			/>
		</Sheet>
	);
};

export default OpenTableSheet;
