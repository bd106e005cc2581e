@font-face {
	font-family: Pretendard;
	font-weight: 400;
	font-display: swap;
	src: url("../../../../assets/fonts/Pretendard-Regular.otf");
}

@font-face {
	font-family: Pretendard;
	font-weight: 600;
	font-display: swap;
	src: url("../../../../assets/fonts/Pretendard-SemiBold.otf");
}

@font-face {
	font-family: Pretendard;
	font-weight: 700;
	font-display: swap;
	src: url("../../../../assets/fonts/Pretendard-Bold.otf");
}

/* config/theme.js adds the colours. */
:root {
	--radius-sm: 8px;
	--radius-md: 12px;
	--radius-lg: 20px;
	--control-height: 44px;
	color-scheme: light dark;
	accent-color: var(--primary);
	background: var(--background);
	color: var(--on-surface);
	font:
		15px/1.47 Pretendard,
		sans-serif;
	word-break: keep-all;
	overflow-wrap: anywhere;
}

* {
	box-sizing: border-box;
}

body,
h1,
h2,
h3,
p,
ul,
dl,
dd,
blockquote,
fieldset,
legend {
	margin: 0;
	padding: 0;
}

h1 {
	font-size: 26px;
	line-height: 34px;
	letter-spacing: -0.02em;
}

h2 {
	font-size: 18px;
}

strong {
	font-weight: 600;
}

ul {
	list-style: none;
}

a {
	color: var(--primary);
	font-weight: 600;
	text-decoration: none;

	&:not([class]):hover {
		text-decoration: underline;
	}
}

svg {
	flex: none;
}

:focus-visible {
	outline: 2px solid var(--primary);
	outline-offset: 2px;
}

.muted,
.caption {
	color: var(--on-surface-variant);
}

.caption {
	font-size: 13px;
}

.figure {
	font-size: 26px;
	font-weight: 700;
}

.user-text {
	white-space: pre-wrap;
}

.clamped {
	display: -webkit-box;
	overflow: hidden;
	-webkit-box-orient: vertical;
	-webkit-line-clamp: 2;
}

.visually-hidden {
	position: absolute;
	width: 1px;
	height: 1px;
	overflow: hidden;
	clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
	* {
		animation: none !important;
	}
}
