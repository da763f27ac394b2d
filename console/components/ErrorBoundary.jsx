import { Component } from "react";
import styles from "../css/Parts.module.css";
import { Button } from "./Button";
import { Failure } from "./Fields";

/** Keeps a page that cannot be drawn from blanking the whole desk. */
export class ErrorBoundary extends Component {
	state = { hasFailed: false };

	static getDerivedStateFromError() {
		return { hasFailed: true };
	}

	render() {
		if (!this.state.hasFailed) return this.props.children;
		return (
			<div className={styles.retry}>
				<Failure>This page could not be shown. Jobs and matching carry on.</Failure>
				<Button onClick={() => location.reload()}>Reload</Button>
			</div>
		);
	}
}
