import { useTranslation } from "react-i18next";
import AppText from "./AppText";
import Sheet from "./Sheet";
import Stack from "./Stack";

export const LEGAL_DOCUMENT_NAMES = ["terms", "privacy", "location"];

const LegalDocumentSheet = ({ name, onClose }) => {
	const { t } = useTranslation();
	const { title, sections } = t(`legal.${name}`, { returnObjects: true });

	return (
		<Sheet title={title} onClose={onClose}>
			{Object.values(sections).map(({ heading, body }) => (
				<Stack key={heading} gap="xs">
					<AppText variant="bodyStrong" role="heading">
						{heading}
					</AppText>
					<AppText color="onSurfaceVariant">{body}</AppText>
				</Stack>
			))}
		</Sheet>
	);
};

export default LegalDocumentSheet;
