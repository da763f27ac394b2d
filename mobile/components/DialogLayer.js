import { Modal } from "react-native";

export const DialogLayer = ({ label, onClose, children }) => (
	<Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
		{children}
	</Modal>
);
