import { useTranslation } from "react-i18next";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import GuestModeButton from "../../components/owner/GuestModeButton";
import HubTile from "../../components/owner/hub/HubTile";
import { useHubTiles } from "../../components/owner/hub/useHubTiles";
import OwnerHeader from "../../components/owner/OwnerHeader";

const HubScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const tiles = useHubTiles();

	return (
		<Screen header={<OwnerHeader title={t("owner.hub.title")} />}>
			<ScrollContent>
				<Row gap="md" isWrapping>
					{tiles.map(({ routeName, ...tile }) => (
						<HubTile
							key={routeName}
							{...tile}
							onPress={() => navigation.navigate(routeName)}
						/>
					))}
				</Row>
				<GuestModeButton />
			</ScrollContent>
		</Screen>
	);
};

export default HubScreen;
