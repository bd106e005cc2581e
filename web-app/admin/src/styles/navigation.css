.top-bar {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	padding: 10px max(24px, 50% - 596px);
	background: var(--brand-background);
	color: var(--on-brand);

	nav {
		display: flex;
		flex: 1;
		flex-wrap: wrap;
		margin-left: 28px;

		@media (max-width: 1180px) {
			flex-basis: 100%;
			order: 1;
			margin-left: -12px;
		}
	}

	a {
		align-content: center;
		min-height: var(--control-height);
		padding: 0 12px;
		border-radius: var(--radius-md);
	}

	a,
	.button,
	.brand span {
		color: var(--on-brand-variant);
		outline-color: var(--on-brand);
	}

	a:hover,
	.active {
		color: var(--on-brand);
	}

	.active {
		background: color-mix(in srgb, var(--on-brand) 14%, transparent);
	}
}

.language-switch {
	margin-left: auto;
}

.brand {
	display: flex;
	align-items: baseline;
	gap: 8px;

	strong {
		font-size: 22px;
		font-weight: 700;
		letter-spacing: -0.02em;

		&::after {
			content: ".";
			color: var(--accent);
		}
	}

	span {
		color: var(--on-surface-variant);
		font-size: 13px;
	}
}

.skip-button {
	position: absolute;
	top: 10px;
	left: 10px;

	&:not(:focus) {
		translate: 0 -100px;
	}
}

.back-link {
	display: inline-flex;
	align-items: center;
	gap: 2px;
	min-height: 24px;
	margin-bottom: 4px;
	color: var(--on-surface-variant);
	font-size: 13px;
}

.tabs {
	display: flex;
	flex-wrap: wrap;
	box-shadow: inset 0 -1px var(--border);

	a {
		align-content: center;
		min-height: var(--control-height);
		padding: 0 16px;
		color: var(--on-surface-variant);
	}

	a:hover,
	.active {
		color: var(--primary);
	}

	.active {
		box-shadow: inset 0 -2px var(--primary);
	}
}
