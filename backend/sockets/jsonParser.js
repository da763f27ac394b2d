import { Decoder, Encoder } from "socket.io-parser";

/** Searching a payload for binary costs as much as encoding it, and no event here has any. */
class JsonEncoder extends Encoder {
	encode(packet) {
		return [this.encodeAsString(packet)];
	}
}

export const jsonParser = { Encoder: JsonEncoder, Decoder };
