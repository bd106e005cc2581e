.table-container {
	position: relative;
	margin-inline: -20px;
	overflow-x: auto;

	&:last-child {
		margin-bottom: -16px;
	}
}

table {
	width: 100%;
	border-collapse: collapse;

	&[aria-busy="true"] {
		opacity: 0.5;
	}
}

th,
td {
	padding: 12px;
	text-align: left;
	white-space: nowrap;

	&:first-child {
		padding-left: 20px;
	}

	&:last-child {
		padding-right: 20px;
	}

	&.numeric {
		font-variant-numeric: tabular-nums;
		text-align: right;

		+ :not(.numeric) {
			padding-left: 32px;
		}
	}

	&.wrapping {
		min-width: 200px;
		max-width: 480px;
		white-space: normal;
	}
}

th {
	padding-block: 8px;
	color: var(--on-surface-variant);
	font-size: 13px;
	font-weight: 600;
}

td {
	height: 56px;
	border-top: 1px solid var(--border);
}

tbody tr:hover {
	background: color-mix(in srgb, var(--surface-variant) 50%, transparent);
}

tfoot {
	font-weight: 700;
}

.row-actions {
	display: flex;
	align-items: center;
	justify-content: flex-end;

	.secondary {
		margin-left: 8px;
	}

	td > & {
		margin-block: -6px;
	}
}

.pagination {
	margin-block: -12px;
	display: flex;
	align-items: center;
	justify-content: center;
	gap: 8px;
	font-weight: 600;
}

.thumbnail {
	display: grid;
	flex: none;
	place-items: center;
	width: 44px;
	height: 44px;
	border-radius: var(--radius-sm);
	background: var(--surface-variant);
	color: var(--on-surface-variant);
	font-size: 22px;

	.photo {
		aspect-ratio: 1;
	}
}

.photo {
	display: block;
	width: 100%;
	aspect-ratio: 3 / 2;
	border-radius: var(--radius-sm);
	background: var(--surface-variant);
	object-fit: cover;
}

.rating {
	display: inline-flex;
	align-items: center;
	gap: 2px;
	color: var(--on-surface);
	font-weight: 600;

	svg {
		color: var(--star);
	}
}
