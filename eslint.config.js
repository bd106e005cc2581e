import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const PRODUCTION_FILES = [
	"index.js",
	"App.js",
	"src/**",
	"functions/**",
	"web-app/admin/src/**",
];
const UI_DIRECTORIES = [
	"./src/navigation",
	"./src/screens",
	"./src/components",
];
const DATA_DIRECTORIES = ["./src/context", "./src/queries"];

// Imports run one way: navigation, screens, components, context and queries, domain.
const IMPORT_ZONES = [
	{ target: ".", from: ["./dev", "./test", "./bench"] },
	{ target: "./src/screens", from: "./src/navigation" },
	{ target: "./src/components", from: ["./src/navigation", "./src/screens"] },
	{ target: DATA_DIRECTORIES, from: UI_DIRECTORIES },
	{ target: "./src/utils", from: [...UI_DIRECTORIES, ...DATA_DIRECTORIES] },
	{
		target: [
			"./App.js",
			"./src/utils",
			"./src/config",
			...UI_DIRECTORIES,
			...DATA_DIRECTORIES,
		],
		from: "./src/services",
	},
	{
		target: "./functions/domain",
		from: "./functions",
		except: ["./domain", "./node_modules"],
	},
	{ target: "./functions", from: ["./src", "./web-app", "./data"] },
];

const forbidImports = (group, message) => ({
	"no-restricted-imports": ["error", { patterns: [{ group, message }] }],
});

export default [
	{ ignores: ["**/dist/", "**/.expo/", ".local/", "screenshots/"] },
	js.configs.recommended,
	{
		files: ["**/*.{js,jsx,cjs}"],
		plugins: { react, "react-hooks": reactHooks, import: importPlugin },
		languageOptions: {
			parserOptions: { ecmaFeatures: { jsx: true } },
			globals: globals["shared-node-browser"],
		},
		settings: {
			react: { version: "detect" },
			"import/ignore": ["node_modules"],
		},
		rules: {
			...reactHooks.configs.recommended.rules,
			"react-hooks/exhaustive-deps": "error",
			"react/jsx-key": "error",
			"react/jsx-no-undef": "error",
			"react/jsx-uses-vars": "error",
			"import/no-duplicates": "error",
			"import/no-unresolved": ["error", { ignore: ["^[^.]", "\\?url$"] }],
			"import/order": [
				"error",
				{ alphabetize: { order: "asc", caseInsensitive: true } },
			],
			eqeqeq: "error",
			"no-nested-ternary": "error",
			"prefer-const": "error",
		},
	},
	{
		files: [
			"*.{js,cjs}",
			"{functions,dev,test,bench,scripts}/**/*.{js,cjs}",
			"**/__tests__/*.js",
			"**/vite.config.js",
		],
		languageOptions: { globals: globals.node },
	},
	{
		files: ["src/**/*.js"],
		languageOptions: { globals: { process: "readonly", require: "readonly" } },
	},
	{
		files: [
			"{web-app,dev/admin,dev/app,dev/screenshots,test/browser}/**/*.{js,jsx}",
		],
		languageOptions: { globals: globals.browser },
	},
	{
		files: ["test/**/*.js", "**/__tests__/*.js"],
		languageOptions: { globals: globals.jest },
	},
	{
		files: PRODUCTION_FILES,
		ignores: ["**/__tests__/**"],
		rules: { "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }] },
	},
	{
		files: ["src/{navigation,screens,components,context,utils}/**"],
		rules: forbidImports(["firebase/*"], "Only src/queries talks to Firebase."),
	},
	{
		files: ["functions/domain/**"],
		rules: forbidImports(
			["firebase*", "react*", "node:*"],
			"Domain rules are pure and also run on the phone.",
		),
	},
];
