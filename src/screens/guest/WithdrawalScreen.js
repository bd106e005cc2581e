import { findWithdrawalError } from "@hanjari/functions/domain/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import ConfirmSheet from "../../components/common/ConfirmSheet";
import Footer from "../../components/common/Footer";
import ListSkeleton from "../../components/common/ListSkeleton";
import Notice from "../../components/common/Notice";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ScrollContent from "../../components/common/ScrollContent";
import WithdrawalConsequences from "../../components/guest/myPage/WithdrawalConsequences";
import { useAccount } from "../../context/AccountContext";
import { useWithdrawAccount } from "../../queries/account";
import { useNow } from "../../queries/clock";
import { combineQueries } from "../../queries/combineQueries";
import { usePendingOrders } from "../../queries/orders";
import { useActiveReservations } from "../../queries/reservations";
import { getErrorMessage } from "../../utils/errors";
import { formatPoints } from "../../utils/formatters";
import { showSuccessToast } from "../../utils/toast";

const Withdrawal = ({ activeReservations, pendingOrders }) => {
	const { t } = useTranslation();
	const { user } = useAccount();
	const now = useNow();
	const [isConfirming, setIsConfirming] = useState(false);
	const withdrawal = useWithdrawAccount({
		onSuccess: () => showSuccessToast(t("withdrawal.done")),
	});
	const refusal = findWithdrawalError({
		activeReservations,
		hasPendingOrder: pendingOrders.length > 0,
		now,
	});
	// A refund can leave the balance negative.
	const points = formatPoints(Math.max(0, user.pointsBalance));

	const confirmWithdrawal = () => {
		setIsConfirming(false);
		withdrawal.mutate();
	};

	return (
		<>
			<ScrollContent>
				<AppText variant="headline" role="heading">
					{t("withdrawal.heading")}
				</AppText>
				<WithdrawalConsequences
					points={points}
					reservationCount={refusal ? 0 : activeReservations.length}
				/>
			</ScrollContent>
			<Footer>
				{refusal && <Notice tone="warning" title={getErrorMessage(refusal)} />}
				<Button
					label={t("withdrawal.submit")}
					variant="destructive"
					disabled={refusal !== null}
					isLoading={withdrawal.isPending}
					onPress={() => setIsConfirming(true)}
				/>
			</Footer>
			{isConfirming && (
				<ConfirmSheet
					title={t("withdrawal.confirmTitle")}
					message={t("withdrawal.confirmMessage", { points })}
					confirmLabel={t("withdrawal.confirm")}
					onConfirm={confirmWithdrawal}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
};

const WithdrawalScreen = () => {
	const { t } = useTranslation();
	const activityQuery = combineQueries({
		activeReservations: useActiveReservations(),
		pendingOrders: usePendingOrders(),
	});

	return (
		<Screen header={<ScreenHeader title={t("withdrawal.title")} />}>
			{activityQuery.data ? (
				<Withdrawal {...activityQuery.data} />
			) : (
				<QueryFallback
					query={activityQuery}
					skeleton={<ListSkeleton rowCount={3} thumbnailSize={40} />}
				/>
			)}
		</Screen>
	);
};

export default WithdrawalScreen;
