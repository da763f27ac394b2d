import { isIP } from "node:net";
import ipaddr from "ipaddr.js";

const NEARBY_RANGES = ["loopback", "private", "uniqueLocal"];

/** `host` is a name, or an IP address with or without a URL's brackets. */
const parseHost = host => {
	const bare = host.replace(/^\[|\]$/g, "");
	return isIP(bare) ? ipaddr.process(bare) : null;
};

export const isLoopback = host =>
	host.toLowerCase() === "localhost" || parseHost(host)?.range() === "loopback";

/** On this machine or its private network, where a name such as a container's has no dot. */
export const isNearby = host => {
	const address = parseHost(host);
	return address ? NEARBY_RANGES.includes(address.range()) : !host.includes(".");
};

/** What counts as one caller: an IPv4 address, or the /64 that one IPv6 line is given. */
export const networkOf = host => {
	const address = parseHost(host);
	if (address?.kind() !== "ipv6") return String(address ?? host);
	return `${address.parts
		.slice(0, 4)
		.map(part => part.toString(16))
		.join(":")}::/64`;
};
