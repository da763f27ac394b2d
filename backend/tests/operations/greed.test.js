// One account that asks for too much is stopped, and costs the others nothing.
import { setImmediate } from "node:timers/promises";
import { crc32 } from "node:zlib";
import { DAY_MS, EVENTS } from "@towtruck/common";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { toJpeg } from "../../services/accounts/photoEncoding.js";
import { describeOnPostgres } from "../support/needs.js";
import { VEHICLE } from "../support/people.js";
import { useService } from "../support/service.js";

const blank = (side, channels = 3) =>
	sharp({ create: { width: side, height: side, channels, background: "grey" } });

const codesOf = async calls =>
	(await Promise.allSettled(calls)).map(({ reason }) => reason?.code ?? "ok").sort();

test("large images wait in a short queue of their own, and one too large to hold is refused", async () => {
	const [small, large] = [
		await blank(8).png().toBuffer(),
		await blank(3700).jpeg().toBuffer(),
	];
	const order = [];
	const encode = (name, image) => toJpeg(image).then(() => order.push(name));
	const crowd = Array.from({ length: 14 }, () => encode("large", large));
	const codes = await codesOf([...crowd, encode("small", small)]);
	expect(codes).toContain("rate_limited");
	expect(order.indexOf("small")).toBeLessThan(order.lastIndexOf("large"));

	const interlaced = await blank(8, 4)
		.toColourspace("rgb16")
		.png({ progressive: true })
		.toBuffer();
	// Only the header is read, so the test writes a size into it.
	for (const offset of [16, 20]) interlaced.writeUInt32BE(8000, offset);
	interlaced.writeUInt32BE(crc32(interlaced.subarray(12, 29)), 29);
	await expect(toJpeg(interlaced)).rejects.toMatchObject({ code: "photo_too_large" });
});

describeOnPostgres("a greedy account", () => {
	const service = useService({ engine: "postgres" });

	const countQueries = () => {
		const send = vi.spyOn(service.db, "send");
		onTestFinished(() => send.mockRestore());
		return () => send.mock.calls.length;
	};

	test.each([EVENTS.message, "unknown"])(
		"loses a socket that floods %s, at no cost in queries",
		async name => {
			const customer = await service.addCustomer();
			await customer.emit(EVENTS.message, {});
			const queries = countQueries();
			let answers = 0;
			for (let count = 0; count < 5000; count += 1) {
				customer.socket.emit(name, {}, () => (answers += 1));
			}
			await expect.poll(() => customer.socket.connected, { timeout: 10_000 }).toBe(false);
			expect(answers).toBeLessThanOrEqual(500);
			expect(queries()).toBe(0);
		},
	);

	test("keeps a socket that sends much and all of it useful", async () => {
		const driver = await service.addDriver();
		for (let count = 0; count < 600; count += 1) await driver.ping();
		expect(driver.socket.connected).toBe(true);
	});

	test("keeps only its newest sockets", async () => {
		const customer = await service.addCustomer();
		const sockets = [customer.socket];
		onTestFinished(() => sockets.forEach(socket => socket.close()));
		for (let count = 0; count < 24; count += 1) {
			await customer.connect();
			sockets.push(customer.socket);
		}
		await expect
			.poll(() => sockets.map(({ connected }) => connected), { timeout: 10_000 })
			.toEqual([...Array(5).fill(false), ...Array(20).fill(true)]);
	});

	test("loses a socket that it does not read", async () => {
		const customer = await service.addCustomer();
		const { events } = service.world;
		customer.socket.io.engine.transport.ws.pause();
		onTestFinished(() => customer.socket.io.engine.transport.ws?.terminate());
		let sentMb = 0;
		for (; sentMb < 100 && (await events.isConnected(customer.id)); sentMb += 1) {
			events.toUser(customer.id, EVENTS.message, { body: "x".repeat(1e6) });
			await setImmediate();
		}
		expect(sentMb).toBeLessThan(30);
	});

	test("cannot pass the limits on vehicles or photos by asking in parallel", async () => {
		const customer = await service.addCustomer();
		await service.db.query(
			`INSERT INTO vehicles (id, owner_id, make, model, year, plate, type, drivable, needs_flatbed, created_at)
			SELECT gen_random_uuid(), $1, 'A', 'B', 2000, 'AB', 'car', true, false, now()
			FROM generate_series(1, 498)`,
			[customer.id],
		);
		const atOnce = call => codesOf(Array.from({ length: 6 }, call));
		expect(await atOnce(() => customer.post("/vehicles", VEHICLE))).toEqual([
			"ok",
			...Array(5).fill("too_many_vehicles"),
		]);

		const image = await blank(8).png().toBuffer();
		const roomForOne = 250e6 - (await toJpeg(image)).length;
		// In parts, to stay within the time that one statement may take.
		for (let left = roomForOne; left > 0; left -= 25e6) {
			await service.db.query(
				`INSERT INTO photos (id, owner_id, jpeg, created_at)
			VALUES (gen_random_uuid(), $1, repeat(' ', $2)::bytea, $3)`,
				[customer.id, Math.min(left, 25e6), service.clock.now()],
			);
		}
		expect(await atOnce(() => customer.upload(image))).toEqual([
			"ok",
			...Array(5).fill("photo_quota"),
		]);
		await service.advance(DAY_MS);
		await customer.upload(image);
	});
});
