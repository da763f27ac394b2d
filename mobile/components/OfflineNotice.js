import { useConnection } from "../stores/connection";
import { Notice } from "./Notice";

export const OfflineNotice = ({ message }) =>
	useConnection(state => state.isOnline) ? null : (
		<Notice
			tone="amber"
			icon="cloud-offline-outline"
			title="No connection."
			message={message}
		/>
	);
