.figures {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
	gap: 12px;
	> div {
		padding: 10px 16px;
		border: 1px solid var(--border);
		border-radius: 20px;
		background: var(--card);
	}
	dt {
		color: var(--label);
		font-size: 11px;
		font-weight: 700;
		letter-spacing: 0.8px;
		text-transform: uppercase;
	}
	dd {
		font-size: 26px;
		font-weight: 800;
		line-height: 1.2;
	}
}
.board {
	display: grid;
	flex: 1;
	grid-template-columns: 390px minmax(0, 1fr);
	gap: 16px;
	@media (width < 1000px) {
		grid-template-columns: minmax(0, 1fr);
	}
}
/* Its length must not stretch the page, so the map decides the height. */
.queue {
	min-height: 360px;
	contain: size;
	overflow-y: auto;
	border: 1px solid var(--border);
	border-radius: 20px;
	background: var(--card);
}
.job {
	display: flex;
	align-items: start;
	gap: 8px;
	padding: 12px;
	border-bottom: 1px solid var(--border);
	border-left: 4px solid transparent;
	> div {
		display: grid;
		flex: 1;
		gap: 4px;
		overflow-wrap: anywhere;
	}
	a {
		color: var(--text);
		font-size: 15px;
		font-weight: 700;
		text-decoration: none;
	}
	a:hover {
		text-decoration: underline;
	}
	> button {
		padding: 0;
		border-color: var(--border);
		font-size: 18px;
	}
}
