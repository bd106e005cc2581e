import Button from "../common/Button";
import Row from "../common/Row";
import Stack from "../common/Stack";
import MutationButton from "./MutationButton";

/** A card's main action, as a wide MutationButton, beside a narrow secondary one. */
const ActionRow = ({
	secondaryLabel,
	onSecondaryPress,
	mutation,
	...buttonProps
}) => (
	<Row gap="sm">
		<Button
			label={secondaryLabel}
			variant="neutral"
			disabled={mutation.isPending || mutation.isSuccess}
			onPress={onSecondaryPress}
		/>
		<Stack isFlexible>
			<MutationButton mutation={mutation} icon="checkmark" {...buttonProps} />
		</Stack>
	</Row>
);

export default ActionRow;
