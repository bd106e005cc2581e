import { StyleSheet } from "react-native";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import Stack from "../../common/Stack";

const HubTile = ({ illustration, title, summary, onPress }) => (
	<Card onPress={onPress} style={styles.tile}>
		<Illustration name={illustration} size={44} />
		<Stack>
			<AppText variant="subtitle">{title}</AppText>
			<Caption>{summary}</Caption>
		</Stack>
	</Card>
);

// Two tiles fit a row, and then grow to fill it.
const styles = StyleSheet.create({
	tile: { flexGrow: 1, flexBasis: "40%", alignSelf: "stretch" },
});

export default HubTile;
