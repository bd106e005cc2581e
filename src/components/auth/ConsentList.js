import { xor } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../common/Card";
import Checkbox from "../common/Checkbox";
import Divider from "../common/Divider";
import IconButton from "../common/IconButton";
import LegalDocumentSheet, {
	LEGAL_DOCUMENT_NAMES,
} from "../common/LegalDocumentSheet";
import Row from "../common/Row";

export const hasFullConsent = (acceptedNames) =>
	acceptedNames.length === LEGAL_DOCUMENT_NAMES.length;

const ConsentList = ({ acceptedNames, onChange }) => {
	const { t } = useTranslation();
	const [openDocumentName, setOpenDocumentName] = useState(null);

	return (
		<Card isList>
			<Checkbox
				label={t("ageGate.agreeToAll")}
				variant="subtitle"
				isChecked={hasFullConsent(acceptedNames)}
				onChange={(isChecked) =>
					onChange(isChecked ? LEGAL_DOCUMENT_NAMES : [])
				}
				style={styles.allRow}
			/>
			<Divider />
			{LEGAL_DOCUMENT_NAMES.map((name) => {
				const title = t(`legal.${name}.title`);
				return (
					<Row key={name}>
						<Checkbox
							label={t("ageGate.requiredDocument", { title })}
							isChecked={acceptedNames.includes(name)}
							onChange={() => onChange(xor(acceptedNames, [name]))}
							style={styles.documentRow}
						/>
						<IconButton
							icon="chevron-forward"
							size={18}
							color="outline"
							label={t("ageGate.readDocument", { title })}
							onPress={() => setOpenDocumentName(name)}
							style={styles.readButton}
						/>
					</Row>
				);
			})}
			{openDocumentName && (
				<LegalDocumentSheet
					name={openDocumentName}
					onClose={() => setOpenDocumentName(null)}
				/>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	allRow: { minHeight: 52 },
	documentRow: { flex: 1 },
	readButton: { alignItems: "flex-end" },
});

export default ConsentList;
