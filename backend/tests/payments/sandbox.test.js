import { submitTestCard } from "../support/cards.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { useService } from "../support/service.js";
import { testProcessorContract } from "./processorContract.js";

describeOnEachDatabase("the sandbox keeps the processor's contract", engine => {
	const service = useService({ engine });
	testProcessorContract(() => ({
		processor: service.processor,
		saveCard: (url, behaviour) => submitTestCard(new URL(url, service.origin), behaviour),
	}));
});
