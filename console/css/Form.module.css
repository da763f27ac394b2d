.plain {
	display: inline-flex;
	align-items: center;
	justify-content: center;
	min-width: 44px;
	min-height: 44px;
	padding: 0 14px;
	border: 1px solid var(--outline);
	border-radius: 16px;
	background: var(--card);
	font-weight: 700;
	white-space: nowrap;
	transition: scale 0.1s;
	&:active {
		scale: 0.96;
	}
	&[aria-disabled="true"] {
		cursor: progress;
		opacity: 0.6;
	}
}
.primary {
	composes: plain;
	border-color: var(--action);
	background: var(--action);
	color: var(--onAction);
}
.danger {
	composes: plain;
	border-color: var(--red-edge);
	background: var(--red-fill);
	color: var(--red);
}
.form {
	display: grid;
	gap: 12px;
}
.narrowForm {
	composes: form;
	max-width: 560px;
}
.field {
	display: flex;
	flex-direction: column;
	gap: 4px;
	label {
		color: var(--quiet);
		font-size: 13px;
		font-weight: 600;
	}
	input,
	select,
	textarea {
		width: 100%;
		min-height: 44px;
		padding: 10px 12px;
		border: 1px solid var(--outline);
		border-radius: 14px;
		background: var(--input);
		resize: vertical;
	}
	input,
	select {
		height: 44px;
		resize: none;
	}
	::placeholder {
		color: var(--quiet);
	}
	[aria-invalid="true"] {
		border-color: var(--red);
	}
}
.error {
	color: var(--red);
}
.failure {
	padding: 11px 14px;
	border: 1px solid var(--red-edge);
	border-radius: 14px;
	background: var(--red-fill);
	color: var(--red);
}
.check {
	display: flex;
	align-items: center;
	gap: 8px;
	min-height: 44px;
	font-weight: 600;
	input {
		width: 18px;
		height: 18px;
		accent-color: var(--action);
	}
}
.filters {
	display: flex;
	flex-wrap: wrap;
	gap: 12px;
	> * {
		flex: 0 1 180px;
	}
	> :has([type="search"]) {
		flex: 1 1 280px;
	}
}
.grid {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(185px, 1fr));
	gap: 12px;
}
.example {
	color: var(--quiet);
	strong {
		color: var(--text);
	}
}
.save {
	display: flex;
	align-items: start;
	gap: 8px;
	> :first-child {
		flex: 1;
	}
	button {
		margin-top: 22px;
	}
}
.buttons {
	display: flex;
	justify-content: end;
	gap: 8px;
}
.dialog {
	width: 480px;
	margin: auto;
	padding: 24px;
	border: 1px solid var(--border);
	border-radius: 28px;
	background: var(--card);
	color: var(--text);
	h2 {
		margin-bottom: 8px;
		font-size: 20px;
		font-weight: 800;
	}
	&::backdrop {
		backdrop-filter: brightness(0.5);
	}
}
.wideDialog {
	composes: dialog;
	width: 1100px;
}
