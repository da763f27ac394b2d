// A phone has these from the start. Its web twin downloads them when they are needed.
export { CameraDialog } from "./CameraDialog";
export { PagedList } from "./PagedList";

export const preloadCamera = () => {};
