export { formatCountdown, formatEta, formatKm, vehicleName } from "@towtruck/common";
