import Button from "../common/Button";

/**
 * Runs `mutation` with `variables`, once. After a success it stays busy until
 * the listener removes it from the screen, so a second tap sends nothing.
 */
const MutationButton = ({ mutation, variables, ...buttonProps }) => (
	<Button
		isLoading={mutation.isPending || mutation.isSuccess}
		onPress={() => mutation.mutate(variables)}
		{...buttonProps}
	/>
);

export default MutationButton;
