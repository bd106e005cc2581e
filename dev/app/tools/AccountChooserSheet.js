import { DomainError, ErrorCode } from "@hanjari/functions/domain/errors";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import ListRow from "../../../src/components/common/ListRow";
import Sheet from "../../../src/components/common/Sheet";
import Stack from "../../../src/components/common/Stack";
import { TEST_ACCOUNTS } from "../../seed/testAccounts";
import { accountChooser } from "../accountChooser";

/** Stands in for a provider's own sign-in dialog. */
const AccountChooserSheet = () => {
	const [request, setRequest] = useState(null);
	useEffect(() => accountChooser.setHandler(setRequest), []);
	if (!request) return null;

	const closeSheet = () => setRequest(null);
	const answerRequest = (account) => {
		closeSheet();
		request.resolve(account);
	};
	const refuseRequest = () => {
		closeSheet();
		request.reject(
			new DomainError(
				ErrorCode.SIGN_IN_REFUSED,
				`provider=${request.provider} refused the test sign-in`,
			),
		);
	};

	return (
		<Sheet title="Choose a test account" onClose={() => answerRequest(null)}>
			<Stack>
				{Object.values(TEST_ACCOUNTS).map((account) => (
					<ListRow
						key={account.label}
						icon="person-circle-outline"
						title={account.label}
						value={account.displayName}
						onPress={() => answerRequest(account)}
					/>
				))}
				<ListRow
					icon="person-add-outline"
					title="Another account"
					onPress={() => answerRequest({ providerSubject: randomUUID() })}
				/>
				<ListRow
					icon="close-circle-outline"
					title="Refuse the sign-in"
					onPress={refuseRequest}
				/>
				<ListRow
					icon="hourglass-outline"
					title="Never answer"
					onPress={closeSheet}
				/>
			</Stack>
		</Sheet>
	);
};

export default AccountChooserSheet;
