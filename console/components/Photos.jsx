import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import styles from "../css/Parts.module.css";
import { call } from "../services/api";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Loaded } from "./States";

const Picture = ({ jpeg, label }) => {
	const show = useCallback(
		image => {
			const url = URL.createObjectURL(jpeg);
			image.src = url;
			return () => URL.revokeObjectURL(url);
		},
		[jpeg],
	);
	return <img ref={show} alt={label} />;
};

// A photo needs the token, so it cannot be a plain address.
const Photo = ({ url, label }) => {
	const [isOpen, setIsOpen] = useState(false);
	const query = useQuery({
		queryKey: [url],
		queryFn: () => call("GET", url, { responseType: "blob" }),
		staleTime: Infinity,
	});
	return (
		<figure>
			<Loaded query={query}>
				{jpeg => (
					<>
						<button
							type="button"
							className={styles.thumbnail}
							aria-label={`Enlarge ${label}`}
							onClick={() => setIsOpen(true)}
						>
							<Picture jpeg={jpeg} label={label} />
						</button>
						<Dialog isWide title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
							<Picture jpeg={jpeg} label={label} />
							<Button onClick={() => setIsOpen(false)}>Close</Button>
						</Dialog>
					</>
				)}
			</Loaded>
			<figcaption>{label}</figcaption>
		</figure>
	);
};

export const Photos = ({ photos }) => (
	<div className={styles.photos}>
		{photos.map(photo => (
			<Photo key={photo.label} {...photo} />
		))}
	</div>
);
