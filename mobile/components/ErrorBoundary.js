import { Component } from "react";
import { forgetServerCopies, reportCrash } from "../stores/startApp";
import { useNewScene } from "./rest";
import { EmptyState } from "./States";

const Failure = ({ onRetry }) => {
	useNewScene();
	return (
		<EmptyState
			icon="alert-circle-outline"
			tone="red"
			title="Something went wrong"
			message="Any job that you have open carries on."
			action={{ label: "Try again", onPress: onRetry }}
		/>
	);
};

export class ErrorBoundary extends Component {
	state = { hasFailed: false };

	static getDerivedStateFromError() {
		return { hasFailed: true };
	}

	componentDidCatch(error) {
		reportCrash(error);
	}

	handleRetry = () => {
		forgetServerCopies();
		this.setState({ hasFailed: false });
	};

	render() {
		if (!this.state.hasFailed) return this.props.children;
		return <Failure onRetry={this.handleRetry} />;
	}
}
