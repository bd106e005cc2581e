import { StyleSheet } from "react-native";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import Icon from "../../common/Icon";
import Row from "../../common/Row";

/** The box of a search field, which Home's button into the AI search imitates. */
const SearchFrame = ({ isAiSearch = false, children }) => {
	const styles = useStyles(createStyles);
	return (
		<Row gap="sm" style={styles.frame}>
			<Icon
				name={isAiSearch ? "sparkles" : "search"}
				color={isAiSearch ? "accent" : "onSurfaceVariant"}
			/>
			{children}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		frame: {
			minHeight: 46,
			paddingLeft: SPACING.md,
			borderRadius: RADIUS.md,
			backgroundColor: colors.surfaceVariant,
		},
	});

export default SearchFrame;
