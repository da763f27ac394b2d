// Records what this release stores, as fixtures that every later release must open whole.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { restoreBackup } from "../backend/gateways/database/backup/restore.js";
import { dumpDatabase, writeNewFile } from "../backend/gateways/database/backup/write.js";
import { createPglite } from "../backend/gateways/database/embedded.js";
import { connectEmbedded } from "../backend/gateways/database/index.js";
import { makeEveryKindOfRecord } from "../backend/tests/support/everyRecord.js";
import { startService } from "../backend/tests/support/service.js";
import { ROOT } from "./run.js";

const { version } = JSON.parse(await readFile(path.join(ROOT, "package.json"), "utf8"));
const stem = path.join(ROOT, "backend/tests/fixtures", version);

const service = await startService();
await makeEveryKindOfRecord(service);
await writeNewFile(`${stem}.backup`, draft => dumpDatabase(service.db, draft));
await service.close();

const pglite = await createPglite();
const db = await connectEmbedded(
	{ pglite, close: () => pglite.close() },
	{ isBare: true },
);
await restoreBackup(db, `${stem}.backup`);
await writeFile(`${stem}.embedded.tar.gz`, (await pglite.dumpDataDir("gzip")).stream());
await db.close();
