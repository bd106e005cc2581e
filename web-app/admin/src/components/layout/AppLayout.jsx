import { onlineManager } from "@tanstack/react-query";
import { useRef, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Outlet, ScrollRestoration } from "react-router";
import Button from "../common/Button.jsx";
import Notice from "../common/Notice.jsx";
import TopBar from "./TopBar.jsx";

const AppLayout = ({ email }) => {
	const { t } = useTranslation();
	const mainRef = useRef(null);
	const isOnline = useSyncExternalStore(onlineManager.subscribe, () =>
		onlineManager.isOnline(),
	);

	return (
		<>
			<Button
				className="button secondary skip-button"
				onClick={() => mainRef.current.focus()}
			>
				{t("layout.skipToContent")}
			</Button>
			<TopBar email={email} />
			<main ref={mainRef} className="page stack" tabIndex={-1}>
				{!isOnline && <Notice tone="warning">{t("layout.offline")}</Notice>}
				<Outlet />
			</main>
			<ScrollRestoration />
		</>
	);
};

export default AppLayout;
