.button {
	display: inline-flex;
	flex: none;
	align-items: center;
	justify-content: center;
	gap: 8px;
	min-height: var(--control-height);
	padding: 0 16px;
	border: 1px solid transparent;
	border-radius: var(--radius-md);
	background: none;
	color: var(--on-surface-variant);
	font: inherit;
	font-weight: 600;
	white-space: nowrap;
	cursor: pointer;

	svg {
		font-size: 18px;
	}

	&.primary {
		background-color: var(--primary);
		color: var(--on-primary);
	}

	&.secondary {
		border-color: color-mix(in srgb, var(--outline) 50%, transparent);
		background-color: var(--surface);
		color: var(--on-surface);
	}

	&.danger {
		background-color: var(--error);
		color: var(--surface);
	}

	&.icon-only {
		width: var(--control-height);
		padding: 0;
	}

	&[aria-disabled="true"] {
		cursor: default;

		&[aria-busy="false"] {
			opacity: 0.4;
		}
	}

	&:not([aria-disabled="true"]) {
		&:hover {
			box-shadow: inset 0 0 0 100px
				color-mix(in srgb, currentColor 8%, transparent);
		}

		&:active {
			opacity: 0.8;
		}
	}
}

/* An invisible native input that covers its styled parent. */
.overlay-input {
	position: absolute;
	inset: 0;
	width: 100%;
	height: 100%;
	margin: 0;
	opacity: 0;
	cursor: pointer;
}

:has(> .overlay-input) {
	position: relative;
}

:has(> .overlay-input:focus-visible) {
	outline: 2px solid var(--primary);
	outline-offset: 1px;
}

.segmented-control {
	display: flex;
	width: fit-content;
	min-height: var(--control-height);
	padding: 4px;
	border-radius: var(--radius-md);
	background: var(--surface-variant);

	label {
		align-content: center;
		padding: 0 14px;
		border-radius: var(--radius-sm);
		color: var(--on-surface-variant);
		font-weight: 600;

		&:has(:checked) {
			background: var(--raised-surface);
			color: var(--primary);
			box-shadow: 0 0 0 1px var(--border);
		}
	}
}

.chip {
	display: flex;
	align-items: center;
	padding-left: 14px;
	border-radius: var(--radius-md);
	background: var(--primary-container);
	color: var(--primary);
	font-weight: 600;
}

.drop-zone {
	display: flex;
	flex-direction: column;
	align-items: center;
	gap: 4px;
	padding: 24px;
	border: 1px dashed var(--outline);
	border-radius: var(--radius-md);
	color: var(--primary);
	text-align: center;

	svg {
		font-size: 26px;
	}

	.spinner {
		margin: 4px;
	}

	&:hover {
		background: var(--primary-container);
	}
}
