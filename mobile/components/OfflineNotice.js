import { useConnection, useIsCutOff } from "../stores/connection";
import { Notice } from "./Notice";

export const OfflineNotice = ({ message }) => {
	const isOnline = useConnection(state => state.isOnline);
	return (
		useIsCutOff() && (
			<Notice
				tone="amber"
				icon="cloud-offline-outline"
				title={isOnline ? "The server cannot be reached." : "No connection."}
				message={message}
			/>
		)
	);
};
