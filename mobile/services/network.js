import NetInfo from "@react-native-community/netinfo";

// Only the link's state is used, so nothing needs to probe the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `null` means that the phone does not know yet, which is no reason to refuse.
const isUp = ({ isConnected }) => isConnected !== false;

export const isOnline = async () => isUp(await NetInfo.fetch());

export const watchNetwork = listener =>
	NetInfo.addEventListener(state => listener(isUp(state)));
