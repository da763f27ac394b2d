import { useEffect } from "react";
import {
	IoBarChartOutline,
	IoBusinessOutline,
	IoCardOutline,
	IoChatbubblesOutline,
	IoContrastOutline,
	IoDocumentTextOutline,
	IoListOutline,
	IoLogOutOutline,
	IoPeopleOutline,
	IoPricetagsOutline,
	IoPulseOutline,
	IoTrashOutline,
	IoVolumeMuteOutline,
} from "react-icons/io5";
import { NavLink, Outlet, useLocation } from "react-router";
import styles from "../css/Layout.module.css";
import { useRecord } from "../hooks/queries";
import { chime, useAlarms } from "../services/alarms";
import { endSession } from "../services/api";
import { followLive, useIsConnected } from "../services/live";
import { useSession } from "../services/session";
import { chooseScheme, useScheme } from "../services/theme";
import { ActionDialog } from "./Action";
import { Badge } from "./Badge";
import { Brand } from "./Brand";
import { ErrorBoundary } from "./ErrorBoundary";
import { Toast } from "./Toast";

const SECTIONS = [
	{ path: "", label: "Live", Icon: IoPulseOutline },
	{ path: "jobs", label: "Jobs", Icon: IoListOutline },
	{ path: "drivers", label: "Drivers", Icon: IoPeopleOutline },
	{ path: "tariffs", label: "Tariffs", Icon: IoPricetagsOutline },
	{ path: "disputes", label: "Disputes", Icon: IoChatbubblesOutline },
	{ path: "payments", label: "Payments", Icon: IoCardOutline },
	{ path: "reports", label: "Reports", Icon: IoBarChartOutline },
	{ path: "company", label: "Company", Icon: IoBusinessOutline },
	{ path: "deletions", label: "Deletions", Icon: IoTrashOutline },
	{ path: "actions", label: "Record", Icon: IoDocumentTextOutline },
];

const handleSignOut = () => {
	// This browser forgets the session even if the server cannot be told.
	endSession(useSession.getState()).catch(() => {});
	useSession.setState(null);
};

export const DeskFrame = () => {
	useEffect(followLive, []);
	const { pathname } = useLocation();
	const { keys: alarms, isMuted } = useAlarms();
	const waiting = { ...useRecord("/operator/waiting").data, "": alarms.length };
	const otherScheme = useScheme() === "dark" ? "light" : "dark";

	return (
		<div className={styles.desk}>
			<aside className={styles.sidebar}>
				<Brand />
				<nav aria-label="Sections">
					{SECTIONS.map(({ path, label, Icon }) => (
						<NavLink key={path} to={`/${path}`} className={styles.item}>
							<Icon aria-hidden />
							{label}
							{waiting[path] > 0 && (
								<span className={styles.count} title="Waiting for you">
									{waiting[path]}
								</span>
							)}
						</NavLink>
					))}
				</nav>
				<div className={styles.foot}>
					<div role="status">
						{useIsConnected() ? (
							<Badge label="Connected" tone="green" icon="checkmark-circle-outline" />
						) : (
							<Badge label="Connecting…" tone="amber" icon="cloud-offline-outline" />
						)}
					</div>
					{isMuted && (
						<button type="button" className={styles.item} onClick={chime}>
							<IoVolumeMuteOutline aria-hidden />
							Turn on the alarm
						</button>
					)}
					<small>{useSession()?.name}</small>
					<button
						type="button"
						className={styles.item}
						onClick={() => chooseScheme(otherScheme)}
					>
						<IoContrastOutline aria-hidden />
						Use {otherScheme} theme
					</button>
					<button type="button" className={styles.item} onClick={handleSignOut}>
						<IoLogOutOutline aria-hidden />
						Sign out
					</button>
				</div>
			</aside>
			<main key={pathname}>
				<ErrorBoundary>
					<Outlet />
				</ErrorBoundary>
			</main>
			<ActionDialog />
			<Toast />
		</div>
	);
};
