input:where(:not([type="checkbox"], .overlay-input)),
select,
textarea {
	min-width: 0;
	min-height: var(--control-height);
	padding: 0 12px;
	border: 1px solid var(--outline);
	border-radius: var(--radius-sm);
	background: var(--surface);
	color: inherit;
	font: inherit;

	&:focus-visible {
		outline-offset: -1px;
	}

	&[aria-invalid="true"] {
		border-color: var(--error);
		outline-color: var(--error);
	}

	&::placeholder {
		color: var(--on-surface-variant);
	}
}

/* The browser's own arrow ignores the padding and touches the border. */
select {
	padding-right: 32px;
	appearance: none;
	background: conic-gradient(
			from -45deg at bottom,
			currentColor 90deg,
			transparent 0
		)
		right 12px center / 10px 5px no-repeat var(--surface);
}

textarea {
	padding-block: 10px;
	resize: vertical;
}

fieldset {
	min-width: 0;
	border: 0;
}

progress {
	width: 100%;
}

.field {
	display: flex;
	flex-direction: column;
	gap: 6px;
	min-width: 0;

	p:empty {
		display: none;
	}
}

.field-label {
	font-size: 13px;
	font-weight: 600;
}

.field-error {
	color: var(--error);
	font-size: 13px;
}

.field-grid {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
	gap: 16px;
}

.checkbox {
	display: flex;
	align-items: center;
	gap: 8px;
	width: fit-content;
	min-height: var(--control-height);
	font-weight: 600;
	cursor: pointer;

	input {
		flex: none;
		width: 18px;
		height: 18px;
		margin: 0;
	}
}

.search-field {
	position: relative;
	width: min(380px, 100%);

	svg {
		position: absolute;
		top: 14px;
		left: 14px;
		color: var(--on-surface-variant);
	}

	input {
		width: 100%;
		padding-left: 38px;
	}
}
