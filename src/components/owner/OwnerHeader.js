import { useTranslation } from "react-i18next";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useSetAcceptingRequests } from "../../queries/barSettings";
import AppText from "../common/AppText";
import Row from "../common/Row";
import TabHeader from "../common/TabHeader";
import Toggle from "../common/Toggle";
import { useOptimisticField } from "./useOptimisticField";

const OwnerHeader = ({ title }) => {
	const { t } = useTranslation();
	const bar = useOwnBar();
	const update = useSetAcceptingRequests();
	const isAccepting = useOptimisticField(bar, "isAcceptingRequests", update);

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
				disabled={update.isPending}
				onValueChange={(isAcceptingRequests) =>
					update.mutate({ isAcceptingRequests })
				}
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
