import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { loadLater } from "./loadLater";

const CameraFrame = ({ title, onClose, children }) => (
	<Dialog title={title} onClose={onClose}>
		{children}
		<Button label="Close" kind="secondary" onPress={onClose} />
	</Dialog>
);

export const CameraDialog = loadLater(
	() => import("./CameraDialog"),
	"CameraDialog",
	CameraFrame,
);

export const PagedList = loadLater(() => import("./PagedList"), "PagedList");

export const preloadCamera = CameraDialog.load;
