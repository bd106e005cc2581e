[data-tone="neutral"] {
	background: var(--surface-variant);
	color: var(--on-surface-variant);
}

[data-tone="primary"] {
	background: var(--primary-container);
	color: var(--primary);
}

[data-tone="success"] {
	background: var(--success-container);
	color: var(--success);
}

[data-tone="warning"] {
	background: var(--warning-container);
	color: var(--warning);
}

[data-tone="error"] {
	background: var(--error-container);
	color: var(--error);
}

.badge {
	display: inline-block;
	padding: 3px 8px;
	border-radius: var(--radius-sm);
	font-size: 12px;
	font-weight: 600;
	white-space: nowrap;

	/* Its fill is the page's own colour. */
	&[data-tone="neutral"] {
		box-shadow: inset 0 0 0 1px var(--border);
	}
}

.notice {
	display: flex;
	align-items: center;
	gap: 8px;
	padding: 12px 16px;
	border-radius: var(--radius-md);

	svg {
		font-size: 18px;
	}

	.button {
		margin: -6px -10px -6px auto;
	}
}

.empty-state {
	display: flex;
	flex-direction: column;
	align-items: center;
	gap: 4px;
	padding: 48px 20px;
	text-align: center;

	h2,
	.row {
		margin-top: 12px;
	}
}

.toast {
	position: fixed;
	inset: auto 0 32px;
	z-index: 10;
	display: flex;
	align-items: center;
	gap: 8px;
	width: fit-content;
	margin: auto;
	padding: 12px 20px;
	border-radius: var(--radius-md);
	background: var(--inverse-surface);
	color: var(--on-inverse-surface);
	font-weight: 600;
	pointer-events: none;
}

dialog[open] {
	display: flex;
	flex-direction: column;
	gap: 16px;
	width: 500px;
	padding: 24px;
	border: 1px solid var(--border);
	border-radius: var(--radius-lg);
	background: var(--surface);
	color: inherit;

	&[data-wide="true"] {
		width: 760px;
	}

	&::backdrop {
		background: var(--scrim);
	}

	footer {
		display: flex;
		justify-content: flex-end;
		gap: 8px;
		margin-top: 4px;
	}
}

.spinner {
	width: 18px;
	height: 18px;
	border: 2px solid currentColor;
	border-right-color: transparent;
	border-radius: 50%;
	animation: spin 0.8s linear infinite;
}

.skeleton {
	height: 18px;
	border-radius: var(--radius-sm);
	background: var(--border);
	animation: pulse 0.9s ease-in-out infinite alternate;
}

.inline-skeleton {
	display: inline-block;
	width: 56px;
}

.title-skeleton {
	width: 240px;
	height: 34px;
	margin-block: 24px;
}

.table-skeleton {
	display: grid;
	grid-template-columns: 3fr 1fr 1fr 1fr;
	gap: 38px 32px;
	padding-block: 18px;
}

@keyframes spin {
	to {
		rotate: 1turn;
	}
}

@keyframes pulse {
	to {
		opacity: 0.45;
	}
}
