import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { useSetDisplayName } from "../../../queries/account";
import Button from "../../common/Button";
import DisplayNameField, {
	getDisplayNameErrors,
} from "../../common/DisplayNameField";
import Sheet from "../../common/Sheet";

const DisplayNameSheet = ({ displayName, onClose }) => {
	const { t } = useTranslation();
	const nameChange = useSetDisplayName();
	const form = useFormik({
		initialValues: { displayName },
		validate: getDisplayNameErrors,
		onSubmit: (values) => nameChange.mutate(values, { onSuccess: onClose }),
	});

	const footer = (
		<Button
			label={t("common.save")}
			isLoading={nameChange.isPending}
			onPress={form.submitForm}
		/>
	);

	return (
		<Sheet title={t("myPage.editName")} footer={footer} onClose={onClose}>
			<DisplayNameField form={form} />
		</Sheet>
	);
};

export default DisplayNameSheet;
