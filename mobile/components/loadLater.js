import { useEffect } from "react";
import { create } from "zustand";
import { ErrorState, Skeleton } from "./States";

const Bare = ({ children }) => children;

const NOT_LOADED = { status: 0, message: "Check the connection." };

/**
 * The component `name` of a part of the web app that is downloaded when it is first shown or
 * `load`ed. React's own `lazy` would remember a failure, which on a weak signal is likely.
 */
export const loadLater = (importPart, name, Frame = Bare) => {
	const usePart = create(() => ({ Part: null, hasFailed: false }));
	const load = () => {
		usePart.setState({ hasFailed: false });
		return importPart().then(
			part => usePart.setState({ Part: part[name] }),
			() => usePart.setState({ hasFailed: true }),
		);
	};
	const Later = props => {
		const { Part, hasFailed } = usePart();
		useEffect(() => void load(), []);
		if (Part) return <Part {...props} />;
		return (
			<Frame {...props}>
				{hasFailed ? <ErrorState error={NOT_LOADED} onRetry={load} /> : <Skeleton />}
			</Frame>
		);
	};
	return Object.assign(Later, { load });
};
