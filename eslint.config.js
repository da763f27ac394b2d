import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/tests/**", "e2e/**"];
const WORKSPACES = ["backend", "client", "mobile", "console"];

const forbidImports = (files, regex, message) => ({
	files,
	ignores: TESTS,
	rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] },
});

/** Imports run one way: `folder` may reach neither the `others` nor another workspace. */
const layer = (folder, others) => {
	const foreign = WORKSPACES.filter(name => !folder.startsWith(name));
	return forbidImports(
		[`${folder}/**`],
		`^(\\.\\./)+(${[...others, ...foreign, "common"].join("|")})/`,
		"Imports run one way; see docs/architecture.md.",
	);
};

const TRANSPORT = ["routes", "controllers", "sockets", "middleware"];
const STORAGE = ["models", "migrations", "gateways"];

export default [
	{ ignores: ["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/"] },
	js.configs.recommended,
	{
		rules: {
			eqeqeq: ["error", "always", { null: "ignore" }],
			"no-shadow": "error",
			"no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
			"no-var": "error",
			"object-shorthand": "error",
			"prefer-const": "error",
		},
	},
	{
		files: [
			"*.js",
			"{backend,bench,e2e,scripts,mobile/scripts}/**",
			"*/*.config.*",
			"**/*.cjs",
			...TESTS,
		],
		languageOptions: { globals: globals.nodeBuiltin },
	},
	{
		files: ["{backend,common}/**"],
		ignores: TESTS,
		plugins: { import: imports },
		settings: { "import/ignore": ["node_modules"] },
		rules: {
			"import/named": "error",
			"import/namespace": ["error", { allowComputed: true }],
			"import/no-cycle": ["error", { ignoreExternal: true }],
		},
	},
	{ files: ["**/*.cjs"], languageOptions: { globals: globals.node } },
	{
		files: ["e2e/**", "**/*.browser.js", "bench/app.js"],
		languageOptions: { globals: globals.browser },
	},
	{
		files: ["{client,mobile,console}/**/*.{js,jsx}"],
		plugins: { react, "react-hooks": reactHooks },
		settings: { react: { version: "19.2" } },
		languageOptions: {
			globals: globals.browser,
			parserOptions: { ecmaFeatures: { jsx: true } },
		},
		rules: {
			...react.configs.recommended.rules,
			...react.configs["jsx-runtime"].rules,
			"react/no-danger": "error",
			"react/no-unescaped-entities": "off",
			"react/prop-types": "off",
			"react-hooks/exhaustive-deps": "error",
			"react-hooks/rules-of-hooks": "error",
		},
	},
	{
		files: ["mobile/**"],
		languageOptions: {
			globals: { __DEV__: "readonly", process: "readonly", require: "readonly" },
		},
	},
	{ files: ["mobile/tests/**"], languageOptions: { globals: globals.jest } },

	forbidImports(
		["common/**"],
		"^(?!zod$|\\./|\\.\\./(?!\\.\\.|backend/|client/|mobile/|console/))",
		"common imports only zod.",
	),
	...WORKSPACES.map(name => layer(name, [])),
	layer("backend/routes", ["services", "sockets", ...STORAGE]),
	layer("backend/controllers", ["routes", "sockets", ...STORAGE]),
	layer("backend/sockets", ["routes", "controllers", ...STORAGE]),
	layer("backend/services", [...TRANSPORT, "demo"]),
	layer("backend/models", [...TRANSPORT, "services", "gateways", "demo"]),
	layer("backend/gateways", [...TRANSPORT, "services", "demo"]),
	layer("mobile/screens", ["services"]),
	layer("mobile/components", ["services", "screens"]),
	layer("mobile/stores", ["screens", "components", "navigation"]),
	layer("mobile/services", ["screens", "components", "navigation", "stores"]),
];
