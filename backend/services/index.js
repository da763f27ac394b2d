import { EventEmitter } from "node:events";
import { createDeletion } from "./accounts/deletion.js";
import { createPhotos } from "./accounts/photos.js";
import { createProfiles } from "./accounts/profiles.js";
import { createSessions } from "./accounts/sessions.js";
import { createSignIn } from "./accounts/signIn.js";
import { createSignOut } from "./accounts/signOut.js";
import { createVehicles } from "./accounts/vehicles.js";
import { createClientConfig } from "./clientConfig.js";
import { createDriverRecords } from "./drivers/driverRecords.js";
import { createDuty } from "./drivers/duty.js";
import { createEarnings } from "./drivers/earnings.js";
import { createFleet } from "./drivers/fleet.js";
import { createOnboarding } from "./drivers/onboarding.js";
import { createPositions } from "./drivers/positions.js";
import { createGeo } from "./geo/geo.js";
import { createCancellation } from "./jobs/cancellation.js";
import { createChat } from "./jobs/chat.js";
import { createConfirmation } from "./jobs/confirmation.js";
import { createDisputes } from "./jobs/disputes.js";
import { createHistory } from "./jobs/history.js";
import { createJobRecords } from "./jobs/jobRecords.js";
import { createLegs } from "./jobs/legs.js";
import { createPricing } from "./jobs/pricing.js";
import { createProgress } from "./jobs/progress.js";
import { createQuotes } from "./jobs/quotes.js";
import { createRatings } from "./jobs/ratings.js";
import { createTariffs } from "./jobs/tariffs.js";
import { createTracking } from "./jobs/tracking.js";
import { createCandidates } from "./matching/candidates.js";
import { createMatching } from "./matching/matching.js";
import { createOffers } from "./matching/offers.js";
import { createRanking } from "./matching/ranking.js";
import { createResponses } from "./matching/responses.js";
import { createSearches } from "./matching/searches.js";
import { createStep } from "./matching/step.js";
import { createLimits } from "./operations/limits.js";
import { createUpkeep } from "./operations/upkeep.js";
import { createAudit } from "./operator/audit.js";
import { createClaims } from "./operator/claims.js";
import { createDriverDesk } from "./operator/driverDesk.js";
import { createFleetFeed } from "./operator/fleetFeed.js";
import { createJobDesk } from "./operator/jobDesk.js";
import { createJobFiles } from "./operator/jobFiles.js";
import { createOverview } from "./operator/overview.js";
import { createBilling } from "./payments/billing.js";
import { createCards } from "./payments/cards.js";
import { createDebts } from "./payments/debts.js";
import { createHolds } from "./payments/holds.js";
import { createPaymentCalls } from "./payments/paymentCalls.js";
import { createSettlement } from "./payments/settlement.js";

// Each service is given the outside world and the services above it, so none is circular.
const FACTORIES = {
	clientConfig: createClientConfig,
	limits: createLimits,
	upkeep: createUpkeep,
	audit: createAudit,
	geo: createGeo,
	baseMap: ({ region }) => region.baseMap,

	sessions: createSessions,
	profiles: createProfiles,
	signIn: createSignIn,
	vehicles: createVehicles,
	photos: createPhotos,

	fleet: createFleet,
	driverRecords: createDriverRecords,
	jobRecords: createJobRecords,

	cards: createCards,
	debts: createDebts,
	paymentCalls: createPaymentCalls,
	billing: createBilling,
	settlement: createSettlement,
	holds: createHolds,

	ranking: ({ region }) => createRanking({ roads: region.roads }),
	candidates: createCandidates,
	offers: createOffers,
	searches: createSearches,
	responses: createResponses,
	step: createStep,
	matching: createMatching,

	tariffs: createTariffs,
	pricing: createPricing,
	quotes: createQuotes,
	confirmation: createConfirmation,
	progress: createProgress,
	cancellation: createCancellation,
	legs: createLegs,
	tracking: createTracking,
	chat: createChat,
	ratings: createRatings,
	disputes: createDisputes,
	history: createHistory,

	positions: createPositions,
	duty: createDuty,
	onboarding: createOnboarding,
	earnings: createEarnings,
	signOut: createSignOut,
	deletion: createDeletion,

	overview: createOverview,
	fleetFeed: createFleetFeed,
	claims: createClaims,
	jobFiles: createJobFiles,
	jobDesk: createJobDesk,
	driverDesk: createDriverDesk,
};

/**
 * `world` is everything outside: db, clock, events, log, settings, region, processor,
 * codeSenders and secretKey. `signals` lets a service wake one that is listed below it.
 */
export const createServices = world => {
	const context = { ...world, signals: new EventEmitter() };
	const services = {};
	for (const [name, create] of Object.entries(FACTORIES)) {
		services[name] = create(context, services);
	}
	return services;
};
