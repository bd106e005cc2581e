import { StyleSheet } from "react-native";
import { SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import Illustration from "./Illustration";
import Stack from "./Stack";

const EmptyState = ({
	illustration,
	title,
	message,
	actionLabel,
	actionVariant,
	onAction,
}) => (
	<Stack gap="lg" style={styles.container}>
		<Illustration name={illustration} size={88} />
		<Stack gap="xs">
			<AppText variant="title" align="center" role="heading">
				{title}
			</AppText>
			{Boolean(message) && (
				<AppText color="onSurfaceVariant" align="center">
					{message}
				</AppText>
			)}
		</Stack>
		{onAction && (
			<Button
				label={actionLabel}
				variant={actionVariant}
				isCompact
				onPress={() => onAction()}
				style={styles.action}
			/>
		)}
	</Stack>
);

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		padding: SPACING.xl,
	},
	action: { paddingHorizontal: SPACING.xl },
});

export default EmptyState;
