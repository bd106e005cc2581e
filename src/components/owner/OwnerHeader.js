import { useTranslation } from "react-i18next";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useAcceptingRequestsToggle } from "../../queries/barSettings";
import AppText from "../common/AppText";
import Row from "../common/Row";
import TabHeader from "../common/TabHeader";
import Toggle from "../common/Toggle";

const OwnerHeader = ({ title }) => {
	const { t } = useTranslation();
	const bar = useOwnBar();
	const {
		value: isAccepting,
		isSaving,
		setValue,
	} = useAcceptingRequestsToggle(bar);

	const requestSwitch = (
		<Row gap="sm">
			<AppText
				variant={isAccepting ? "caption" : "captionStrong"}
				color={isAccepting ? "onSurface" : "warning"}
				aria-hidden
			>
				{t(isAccepting ? "owner.header.accepting" : "owner.header.paused")}
			</AppText>
			<Toggle
				label={t("owner.header.acceptRequests")}
				value={isAccepting}
				disabled={isSaving}
				onValueChange={setValue}
			/>
		</Row>
	);

	return (
		<TabHeader
			overline={bar.name}
			title={title}
			color="primary"
			action={requestSwitch}
		/>
	);
};

export default OwnerHeader;
