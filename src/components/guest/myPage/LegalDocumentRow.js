import { useState } from "react";
import { useTranslation } from "react-i18next";
import LegalDocumentSheet from "../../common/LegalDocumentSheet";
import ListRow from "../../common/ListRow";

const LegalDocumentRow = ({ name, icon }) => {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				icon={icon}
				title={t(`legal.${name}.title`)}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<LegalDocumentSheet name={name} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
};

export default LegalDocumentRow;
