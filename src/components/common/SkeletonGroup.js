import { useTranslation } from "react-i18next";
import Stack from "./Stack";

/** Announces the Skeletons in a `Container` to screen readers as one loading indicator. */
const SkeletonGroup = ({ Container = Stack, ...containerProps }) => {
	const { t } = useTranslation();
	return (
		<Container
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
			{...containerProps}
		/>
	);
};

export default SkeletonGroup;
