import { Component } from "react";
import { reportCrash } from "../stores/startApp";
import { EmptyState } from "./States";

export class ErrorBoundary extends Component {
	state = { hasFailed: false };

	static getDerivedStateFromError() {
		return { hasFailed: true };
	}

	componentDidCatch(error) {
		reportCrash(error);
	}

	render() {
		if (!this.state.hasFailed) return this.props.children;
		return (
			<EmptyState
				icon="alert-circle-outline"
				tone="red"
				title="Something went wrong"
				message="Any job that you have open carries on."
				action={{
					label: "Try again",
					onPress: () => this.setState({ hasFailed: false }),
				}}
			/>
		);
	}
}
