.save-bar {
	position: sticky;
	bottom: 12px;
	z-index: 5;
	display: flex;
	flex-direction: column;
	gap: 8px;
	padding: 10px 20px;
	border: 1px solid var(--border);
	border-radius: var(--radius-md);
	background: var(--surface);
	box-shadow: 0 0 24px 4px var(--shadow);
}

/* Keeps a focused field clear of the save bar. */
:root:has(.save-bar) {
	scroll-padding-block: 40px 220px;
}

.conflicts {
	padding: 10px 16px;
	border-radius: var(--radius-sm);

	summary {
		font-weight: 600;
		cursor: pointer;
	}

	ul {
		max-height: 80px;
		margin-top: 4px;
		overflow-y: auto;
		font-size: 13px;
	}
}

.hours-row {
	display: grid;
	grid-template-columns: 120px 1fr 1fr 68px var(--control-height);
	align-items: center;
	gap: 8px;
	padding-block: 3px;

	@media (max-width: 600px) {
		grid-template-columns: 1fr 1fr;

		.checkbox {
			grid-column: 1 / -1;
		}
	}
}

.map-frame {
	display: grid;
	flex-grow: 1;
	place-items: center;
	min-height: 280px;
	overflow: hidden;
	border-radius: var(--radius-md);
	background: var(--surface-variant);

	.map {
		place-self: stretch;
		color: var(--brand-background);
	}

	canvas {
		outline-offset: -2px;
	}
}

.check-in-circle {
	aspect-ratio: 1;
	border: 2px solid var(--accent);
	border-radius: 50%;
	background: color-mix(in srgb, var(--accent) 20%, transparent);
	pointer-events: none;
}

.photo-grid {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
	gap: 16px;

	.badge {
		margin-right: auto;
	}
}

.illustration-picker {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(50px, 1fr));
	gap: 6px;

	legend {
		margin-bottom: 6px;
	}

	label {
		display: grid;
		place-items: center;
		height: 48px;
		border-radius: var(--radius-sm);
		background: var(--surface-variant);

		&:has(:checked) {
			background: var(--primary-container);
			box-shadow: inset 0 0 0 2px var(--primary);
		}
	}
}
