import { displayNameSchema } from "@hanjari/functions/domain/users";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useSetDisplayName } from "../../queries/account";
import { getFormErrors } from "../../utils/formValidation";
import Button from "../common/Button";
import FormField from "../common/FormField";
import Sheet from "../common/Sheet";

const nameSchema = object({ displayName: displayNameSchema });

const DisplayNameSheet = ({ displayName, onClose }) => {
	const { t } = useTranslation();
	const nameChange = useSetDisplayName();
	const form = useFormik({
		initialValues: { displayName },
		validate: (values) => getFormErrors(nameSchema, values),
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
			<FormField
				form={form}
				name="displayName"
				label={t("ageGate.name")}
				hint={t("ageGate.nameHint")}
				autoComplete="name"
			/>
		</Sheet>
	);
};

export default DisplayNameSheet;
