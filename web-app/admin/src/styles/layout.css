.page {
	max-width: 1240px;
	margin: 0 auto;
	padding: 28px 24px 48px;
	outline: none;
}

.stack,
.card {
	display: flex;
	flex-direction: column;
	gap: 16px;
	min-width: 0;
}

.row,
.heading-row {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px;
}

.heading-row {
	justify-content: space-between;
	gap: 12px;
}

.media-row {
	display: flex;
	align-items: center;
	gap: 12px;
}

.columns {
	display: grid;
	gap: 16px;

	@media (min-width: 1080px) {
		grid-template-columns: 1fr 1fr;
	}

	> .card {
		grid-column: 1 / -1;
	}

	.card:last-child {
		flex-grow: 1;
	}
}

.page-header {
	margin-bottom: 4px;
}

.card {
	padding: 20px;
	border-radius: var(--radius-md);
	background: var(--surface);
	box-shadow: 0 1px 3px var(--shadow);
}

.summary-panel {
	padding: 16px;
	border-radius: var(--radius-md);
	background: var(--surface-variant);
}

.counter-grid {
	display: grid;
	grid-template-columns: 1fr 1fr;
	gap: 16px;

	@media (min-width: 1180px) {
		grid-template-columns: repeat(4, 1fr);
	}
}

.counter-tile {
	flex-direction: row;
	align-items: center;
	justify-content: space-between;
	gap: 4px;

	&:hover {
		box-shadow: 0 0 0 2px var(--primary);
	}

	.media-row {
		gap: 2px;
	}
}

.fact-list {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
	gap: 16px;

	dd {
		font-weight: 600;
	}
}

.entry-layout {
	display: flex;
	min-height: 100vh;
}

.entry-artwork {
	flex: 3;
	background: var(--brand-background)
		url("../../../../assets/images/sign-in.png") center / cover;

	@media (max-width: 900px) {
		display: none;
	}
}

.entry-panel {
	display: flex;
	flex: 2;
	flex-direction: column;
	padding: 16px 32px 60px;
	background: var(--surface);

	main {
		width: min(380px, 100%);
		margin: auto;
	}
}

.start-screen {
	display: grid;
	place-items: center;
	min-height: 100vh;
	color: var(--primary);
}
