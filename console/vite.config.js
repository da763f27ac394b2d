import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const backend = { target: `http://127.0.0.1:${process.env.PORT ?? 4000}`, ws: true };

export default defineConfig({
	base: "/console/",
	plugins: [react()],
	// MapLibre is one large chunk, loaded by the first map.
	build: { chunkSizeWarningLimit: 1500 },
	server: { proxy: { "^/(?!console)": backend } },
});
