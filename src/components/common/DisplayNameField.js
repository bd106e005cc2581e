import { displayNameSchema } from "@hanjari/functions/domain/users";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { getFormErrors } from "../../utils/formValidation";
import FormField from "./FormField";

const formSchema = object({ displayName: displayNameSchema });

export const getDisplayNameErrors = (values) =>
	getFormErrors(formSchema, values);

const DisplayNameField = ({ form }) => {
	const { t } = useTranslation();
	return (
		<FormField
			form={form}
			name="displayName"
			label={t("ageGate.name")}
			hint={t("ageGate.nameHint")}
			autoComplete="name"
		/>
	);
};

export default DisplayNameField;
