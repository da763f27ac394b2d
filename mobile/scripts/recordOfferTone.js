// Saves the sound of an offer into mobile/assets.
import { writeFileSync } from "node:fs";
import path from "node:path";
import wavefile from "wavefile";
import { SAMPLES_PER_SECOND, offerTone } from "../services/offerTone.js";

// iOS plays a notification's own sound only if it is shorter than 30 s.
const SECONDS = 28;

const wave = new wavefile.WaveFile();
wave.fromScratch(1, SAMPLES_PER_SECOND, "32f", offerTone(SECONDS));
wave.toBitDepth("16");
writeFileSync(path.resolve(import.meta.dirname, "../assets/offer.wav"), wave.toBuffer());
