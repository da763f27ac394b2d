.frame {
	position: relative;
	min-height: 360px;
	overflow: hidden;
	border: 1px solid var(--border);
	border-radius: 20px;
	background: var(--inset);
	.canvas {
		position: absolute;
		inset: 0;
	}
	:global(.maplibregl-ctrl.maplibregl-ctrl-attrib) {
		padding-right: 16px;
		background: var(--card);
		color: var(--quiet);
		a {
			color: inherit;
			text-decoration: underline;
		}
	}
	canvas:focus-visible {
		outline-offset: -3px;
	}
}
.overlay {
	position: absolute;
	top: 12px;
	right: 56px;
	left: 12px;
	display: grid;
	justify-items: start;
	gap: 8px;
	pointer-events: none;
	button {
		pointer-events: auto;
	}
	ul {
		display: flex;
		flex-wrap: wrap;
		gap: 4px 14px;
		padding: 6px 12px;
		border: 1px solid var(--border);
		border-radius: 14px;
		background: var(--card);
		font-size: 12px;
	}
	li {
		display: flex;
		align-items: center;
		gap: 6px;
	}
	i {
		aspect-ratio: 1;
		border-radius: 8px;
	}
}
