import {
	IoAlertCircleOutline,
	IoCarOutline,
	IoCheckmarkCircleOutline,
	IoCloseCircleOutline,
	IoCloudOfflineOutline,
	IoConstructOutline,
	IoFlashOutline,
	IoLocationOutline,
	IoNavigateOutline,
	IoPersonOutline,
	IoPricetagOutline,
	IoSearchOutline,
	IoTimeOutline,
	IoTrailSignOutline,
	IoWarningOutline,
} from "react-icons/io5";
import styles from "../css/Parts.module.css";

const ICONS = {
	"alert-circle-outline": IoAlertCircleOutline,
	"car-outline": IoCarOutline,
	"checkmark-circle-outline": IoCheckmarkCircleOutline,
	"close-circle-outline": IoCloseCircleOutline,
	"cloud-offline-outline": IoCloudOfflineOutline,
	"construct-outline": IoConstructOutline,
	"flash-outline": IoFlashOutline,
	"location-outline": IoLocationOutline,
	"navigate-outline": IoNavigateOutline,
	"person-outline": IoPersonOutline,
	"pricetag-outline": IoPricetagOutline,
	"search-outline": IoSearchOutline,
	"time-outline": IoTimeOutline,
	"trail-sign-outline": IoTrailSignOutline,
	"warning-outline": IoWarningOutline,
};

export const Badge = ({ label, tone, icon }) => {
	const Icon = ICONS[icon];
	const colours = {
		color: `var(--${tone})`,
		background: `var(--${tone}-fill)`,
		borderColor: `var(--${tone}-edge)`,
	};
	return (
		<span className={styles.badge} style={colours}>
			<Icon aria-hidden />
			{label}
		</span>
	);
};
