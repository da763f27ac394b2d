import { useQuery } from "@tanstack/react-query";
import { useCallback, useRef, useState } from "react";
import { flushSync } from "react-dom";
import styles from "../css/Parts.module.css";
import { call } from "../services/api";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { Row } from "./Page";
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

const ZOOMS = [1, 2, 4];

/** Zooming keeps the middle of the view where it is, and the rest scrolls. */
const Viewer = ({ jpeg, label, onClose }) => {
	const frame = useRef(null);
	const [zoom, setZoom] = useState(1);
	const zoomTo = next => {
		const { scrollLeft, scrollTop, clientWidth, clientHeight } = frame.current;
		const centred = (start, size) => ((start + size / 2) * next) / zoom - size / 2;
		flushSync(() => setZoom(next));
		frame.current.scrollTo(
			centred(scrollLeft, clientWidth),
			centred(scrollTop, clientHeight),
		);
	};
	return (
		<>
			<div
				ref={frame}
				role="group"
				aria-label={label}
				tabIndex={0}
				className={styles.viewer}
				style={{ "--zoom": zoom }}
			>
				<Picture jpeg={jpeg} label={label} />
			</div>
			<Row>
				{ZOOMS.map(level => (
					<Button
						key={level}
						kind={level === zoom ? "primary" : "plain"}
						aria-pressed={level === zoom}
						onClick={() => zoomTo(level)}
					>
						{level === 1 ? "Fit" : `Zoom ${level}×`}
					</Button>
				))}
				<Button onClick={onClose}>Close</Button>
			</Row>
		</>
	);
};

// A photo needs the token, so it cannot be a plain address.
const Photo = ({ url, label, detail }) => {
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
							<Viewer jpeg={jpeg} label={label} onClose={() => setIsOpen(false)} />
						</Dialog>
					</>
				)}
			</Loaded>
			<figcaption>{detail ? `${label}. ${detail}` : label}</figcaption>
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
