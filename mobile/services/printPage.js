import { printAsync } from "expo-print";

/** Closing the print dialog on iOS rejects, and is no fault. */
export const printPage = html =>
	printAsync({ html }).catch(error => {
		if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
	});
