import { useMutation } from "@tanstack/react-query";
import { Button } from "../../components/Button";
import { showToast } from "../../components/Toast";
import { call } from "../../services/api";

// A spreadsheet reads numbers the way that its computer writes them.
const decimal_mark = (0.5).toLocaleString().includes(",") ? "comma" : "point";

// The file needs the token, so it cannot be a plain link.
const download = async (name, range) => {
	const file = await call("GET", `/operator/report/${name}.csv`, {
		params: { ...range, decimal_mark },
		responseType: "blob",
	});
	const link = document.createElement("a");
	link.href = URL.createObjectURL(file);
	link.download = `${name}-${range.from}-to-${range.to}.csv`;
	link.click();
	URL.revokeObjectURL(link.href);
};

export const Export = ({ name, range }) => {
	const { mutate, isPending } = useMutation({
		mutationFn: () => download(name, range),
		onError: error => showToast(`The export failed. ${error.message}`),
	});
	return (
		<Button isBusy={isPending} onClick={() => isPending || mutate()}>
			Export {name} as CSV
		</Button>
	);
};
