.desk {
	display: grid;
	grid-template-columns: 216px minmax(0, 1fr);
}
.sidebar {
	position: sticky;
	top: 0;
	display: flex;
	flex-direction: column;
	gap: 24px;
	height: 100vh;
	padding: 20px 12px 12px;
	overflow-y: auto;
	border-right: 1px solid var(--border);
	background: var(--card);
	nav {
		display: grid;
		gap: 2px;
	}
}
.brand {
	display: flex;
	align-items: center;
	gap: 10px;
	padding: 0 8px;
	svg {
		width: 38px;
		height: 38px;
		padding: 7px;
		border-radius: 12px;
		background: var(--action);
		color: var(--onAction);
	}
	strong {
		display: block;
		font-size: 16px;
		font-weight: 800;
		line-height: 1.2;
	}
}
.item {
	text-align: left;
	display: flex;
	align-items: center;
	gap: 10px;
	min-height: 44px;
	padding: 0 12px;
	border: 0;
	border-radius: 14px;
	background: none;
	color: var(--quiet);
	font-weight: 600;
	text-decoration: none;
	svg {
		font-size: 19px;
	}
	&:hover {
		background: var(--inset);
		color: var(--text);
	}
	&[aria-current] {
		background: var(--blue-fill);
		color: var(--blue);
	}
}
.count {
	margin-left: auto;
	padding: 1px 8px;
	border: 1px solid var(--amber-edge);
	border-radius: 99px;
	background: var(--amber-fill);
	color: var(--amber);
	font-size: 12px;
}
.foot {
	display: grid;
	margin-top: auto;
	> div,
	> small {
		padding: 4px 12px;
		overflow-wrap: anywhere;
	}
}
.signIn {
	display: grid;
	gap: 24px;
	max-width: 420px;
	margin: 16vh auto 0;
	padding: 16px;
}
@media (width < 800px) {
	.desk {
		display: block;
	}
	.sidebar {
		position: static;
		gap: 8px;
		height: auto;
		nav,
		.foot {
			display: flex;
			flex-wrap: wrap;
			align-items: center;
		}
	}
}
