.page {
	display: flex;
	flex-direction: column;
	gap: 16px;
	min-height: 100vh;
	padding: 20px 24px 24px;
	> header {
		min-height: 44px;
	}
}
.card {
	display: flex;
	flex-direction: column;
	gap: 12px;
	padding: 16px 20px;
	border: 1px solid var(--border);
	border-radius: 20px;
	background: var(--card);
	box-shadow: 0 4px 12px var(--shadow);
}
.page > header,
.card > header {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 12px;
	> :last-child {
		margin-left: auto;
	}
}
.row {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 6px 8px;
}
.columns {
	display: grid;
	grid-template-columns: minmax(0, 1fr) 400px;
	align-items: start;
	gap: 16px;
	> div {
		display: flex;
		flex-direction: column;
		gap: 16px;
	}
	@media (width < 1150px) {
		grid-template-columns: minmax(0, 1fr);
	}
}
.badge {
	display: inline-flex;
	align-items: center;
	gap: 5px;
	padding: 2px 10px 2px 8px;
	border: 1px solid;
	border-radius: 99px;
	font-size: 12px;
	font-weight: 700;
	white-space: nowrap;
	svg {
		font-size: 14px;
	}
}
.facts {
	display: grid;
	gap: 8px;
	> div {
		display: grid;
		grid-template-columns: 120px minmax(0, 1fr);
		gap: 8px;
	}
	dt {
		color: var(--quiet);
	}
	dd {
		white-space: pre-line;
	}
}
.price {
	font-size: 22px;
	font-weight: 800;
}
.timeline {
	display: grid;
	gap: 8px;
	li {
		display: flex;
		align-items: center;
		gap: 8px;
	}
	time {
		flex: 0 0 120px;
		color: var(--quiet);
		font-variant-numeric: tabular-nums;
	}
}
.table {
	overflow-x: auto;
	table {
		width: 100%;
		border-collapse: collapse;
	}
	th {
		color: var(--label);
		font-size: 11px;
		letter-spacing: 0.8px;
		text-align: left;
		text-transform: uppercase;
		white-space: nowrap;
	}
	td {
		min-width: 96px;
		max-width: 380px;
		border-top: 1px solid var(--border);
	}
	th,
	td {
		padding: 9px 16px 9px 4px;
	}
	tr > :last-child {
		padding-right: 4px;
	}
	.figure {
		min-width: 0;
		font-variant-numeric: tabular-nums;
		text-align: right;
		white-space: nowrap;
	}
	.wide {
		min-width: 220px;
	}
}
.paged {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 8px;
	&[aria-busy="true"] {
		cursor: progress;
	}
	> button {
		justify-self: center;
	}
}
.photos {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
	gap: 16px;
}
.thumbnail {
	display: block;
	width: 100%;
	margin-bottom: 4px;
	padding: 0;
	overflow: hidden;
	border: 1px solid var(--border);
	border-radius: 14px;
	background: var(--inset);
	cursor: zoom-in;
	img {
		display: block;
		width: 100%;
		aspect-ratio: 8 / 5;
		object-fit: contain;
	}
}
.viewer {
	height: 70vh;
	margin-bottom: 12px;
	overflow: auto;
	img {
		display: block;
		width: calc(100% * var(--zoom));
		height: calc(100% * var(--zoom));
		object-fit: contain;
	}
}
.empty {
	padding: 20px 16px;
	color: var(--quiet);
	text-align: center;
}
.retry {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
	p {
		flex: 1;
	}
}
.skeleton {
	height: 120px;
	border-radius: 14px;
	background: var(--border);
	animation: pulse 0.9s infinite alternate;
}
@keyframes pulse {
	to {
		opacity: 0.4;
	}
}
.toast {
	position: fixed;
	z-index: 5;
	bottom: 24px;
	left: 50%;
	padding: 12px 20px;
	border-radius: 16px;
	background: var(--text);
	color: var(--page);
	font-weight: 600;
	translate: -50%;
}
