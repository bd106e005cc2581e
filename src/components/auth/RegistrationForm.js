import { parseBirthDate } from "@hanjari/functions/domain/age";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { useNow } from "../../queries/clock";
import { formatDate } from "../../utils/formatters";
import AppText from "../common/AppText";
import Button from "../common/Button";
import DisplayNameField, {
	getDisplayNameErrors,
} from "../common/DisplayNameField";
import ErrorNotice from "../common/ErrorNotice";
import FormContent from "../common/FormContent";
import FormField from "../common/FormField";
import Illustration from "../common/Illustration";
import Stack from "../common/Stack";
import ConsentList, { hasFullConsent } from "./ConsentList";

/** `registration` is the useRegisterAccount mutation. */
const RegistrationForm = ({ initialDisplayName, registration }) => {
	const { t, i18n } = useTranslation();
	const now = useNow();
	const form = useFormik({
		initialValues: {
			displayName: initialDisplayName,
			birthDate: "",
			acceptedNames: [],
		},
		validate: (values) => {
			const errors = getDisplayNameErrors(values);
			if (!parseBirthDate(values.birthDate, now))
				errors.birthDate = t("ageGate.birthDateInvalid");
			return errors;
		},
		onSubmit: ({ displayName, birthDate, acceptedNames }) =>
			registration.mutate({
				displayName,
				birthDate,
				language: i18n.language,
				hasConsented: hasFullConsent(acceptedNames),
			}),
	});

	const birthDate = parseBirthDate(form.values.birthDate, now);
	const hasConsented = hasFullConsent(form.values.acceptedNames);
	const footer = (
		<>
			<ErrorNotice error={registration.error} />
			<Button
				label={t(hasConsented ? "ageGate.submit" : "ageGate.consentRequired")}
				disabled={!hasConsented}
				isLoading={registration.isPending || registration.isSuccess}
				onPress={form.submitForm}
			/>
		</>
	);

	return (
		<FormContent footer={footer}>
			<Stack gap="xs">
				<Illustration name="idCard" size={56} />
				<AppText variant="display" role="heading">
					{t("ageGate.title")}
				</AppText>
				<AppText color="onSurfaceVariant">{t("ageGate.message")}</AppText>
			</Stack>
			<DisplayNameField form={form} />
			<FormField
				form={form}
				name="birthDate"
				label={t("ageGate.birthDate")}
				placeholder={t("ageGate.birthDatePlaceholder")}
				hint={
					birthDate
						? t("ageGate.birthDateParsed", {
								date: formatDate(birthDate, "fullDate"),
							})
						: t("ageGate.birthDateHint")
				}
				inputMode="numeric"
			/>
			<ConsentList
				acceptedNames={form.values.acceptedNames}
				onChange={(names) => form.setFieldValue("acceptedNames", names)}
			/>
		</FormContent>
	);
};

export default RegistrationForm;
