import { useTranslation } from "react-i18next";
import ScrollContent from "../common/ScrollContent";

/** Announces its skeleton blocks to screen readers as one loading indicator. */
const DetailSkeletonFrame = ({ children }) => {
	const { t } = useTranslation();
	return (
		<ScrollContent
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
		>
			{children}
		</ScrollContent>
	);
};

export default DetailSkeletonFrame;
