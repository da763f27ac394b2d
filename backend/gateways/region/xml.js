import { SaxesParser } from "saxes";
import { ExtractFault } from "./pbf/read.js";
import { ELEMENT_TYPES } from "./pbf/write.js";

const positionIn = ({ lat, lon }) => ({ lat: Number(lat), lon: Number(lon) });

const elementOf = (type, attributes) => ({
	type,
	id: Number(attributes.id),
	info: {
		version: Number(attributes.version ?? 0),
		// An editor keeps what it has deleted until the change is uploaded.
		visible: attributes.visible !== "false" && attributes.action !== "delete",
	},
	...{ node: positionIn(attributes), way: { refs: [] }, relation: { members: [] } }[type],
});

const textOf = (decoder, chunk) => {
	try {
		return decoder.decode(chunk, { stream: true });
	} catch {
		throw new ExtractFault("is XML that is not in UTF-8; save it again in UTF-8");
	}
};

/** Yields OpenStreetMap XML as arrays of elements, in the shape that `readBatches` gives. */
export const readXmlBatches = async function* (chunks) {
	const parser = new SaxesParser();
	const finished = [];
	let element;

	const children = {
		tag: ({ k, v }) => ((element.tags ??= {})[k] = v),
		member: ({ type, ref, role = "" }) =>
			element.members?.push({ type, ref: Number(ref), role }),
		nd: ({ ref, ...position }) => {
			if (!ref) return;
			element.refs?.push(Number(ref));
			// Overpass can put each position in the way, and list no nodes. A listed one wins.
			const info = { version: -1 };
			if (position.lat)
				finished.push({ type: "node", id: Number(ref), ...positionIn(position), info });
		},
	};
	parser.on("opentag", ({ name, attributes }) => {
		if (ELEMENT_TYPES.includes(name)) element = elementOf(name, attributes);
		else if (element && Object.hasOwn(children, name)) children[name](attributes);
	});
	parser.on("closetag", ({ name }) => {
		if (name !== element?.type) return;
		const isPlaced = name !== "node" || Number.isFinite(element.lat + element.lon);
		if (!Number.isInteger(element.id) || (element.info.visible && !isPlaced))
			parser.fail(`a ${name} lacks its id or position.`);
		finished.push(element);
		element = undefined;
	});
	parser.on("error", ({ message }) => {
		throw new ExtractFault(
			`is XML that is damaged or cut short (line ${message.replace(/\.$/, "")})`,
		);
	});

	const decoder = new TextDecoder("utf-8", { fatal: true });
	for await (const chunk of chunks) {
		parser.write(textOf(decoder, chunk));
		yield finished.splice(0);
	}
	parser.close();
};
