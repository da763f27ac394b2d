/* The colours are set from common's PALETTES by services/theme.js. */
* {
	box-sizing: border-box;
	margin: 0;
}
body {
	background: var(--page);
	color: var(--text);
	font:
		14px/1.4 system-ui,
		sans-serif;
	/* Unlike break-word, this lets a column be narrower than its longest word. */
	overflow-wrap: anywhere;
}
h1 {
	font-size: 24px;
	font-weight: 800;
	letter-spacing: -0.3px;
}
h2 {
	font-size: 16px;
	font-weight: 700;
}
small,
figcaption {
	color: var(--quiet);
	font-size: 13px;
	font-weight: 400;
}
a {
	color: var(--blue);
	font-weight: 600;
	text-underline-offset: 2px;
}
code {
	font:
		600 13px ui-monospace,
		monospace;
	white-space: nowrap;
}
ol,
ul {
	padding: 0;
	list-style: none;
}
button,
input,
select,
textarea {
	color: inherit;
	font: inherit;
}
button,
summary {
	cursor: pointer;
}
summary {
	padding: 6px 0;
	font-weight: 600;
}
:focus-visible {
	outline: 2px solid var(--blue);
	outline-offset: 2px;
}
h1:focus-visible {
	outline: none;
}
@media (prefers-reduced-motion: reduce) {
	* {
		animation: none !important;
		transition: none !important;
	}
}
