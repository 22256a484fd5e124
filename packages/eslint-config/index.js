import prettier from "eslint-config-prettier/flat";
import perfectionist from "eslint-plugin-perfectionist";
import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";

import { boundaries } from "./boundaries.js";

// These are linted, but belong to no TypeScript project.
const untypedFiles = [
    "**/*.{js,cjs,mjs}",
    "**/*.config.ts",
    "**/*.spec.ts",
    "**/__tests__/**",
];

export function workspaceConfig(rootDir) {
    return tseslint.config(
        { ignores: ["**/{.data,.expo,android,dist,ios,test-results}/"] },
        ...tseslint.configs.strictTypeChecked,
        perfectionist.configs["recommended-natural"],
        {
            languageOptions: {
                parserOptions: {
                    projectService: true,
                    tsconfigRootDir: rootDir,
                },
            },
            rules: {
                "@typescript-eslint/consistent-type-exports": "error",
                "@typescript-eslint/consistent-type-imports": "error",
                "@typescript-eslint/explicit-function-return-type": [
                    "error",
                    { allowExpressions: true },
                ],
                "@typescript-eslint/no-import-type-side-effects": "error",
                "@typescript-eslint/restrict-template-expressions": [
                    "error",
                    { allowNumber: true },
                ],
                // Declarations read best in the order of the story they tell.
                "perfectionist/sort-classes": "off",
                "perfectionist/sort-imports": [
                    "error",
                    {
                        groups: [
                            "type-import",
                            "value-builtin",
                            "value-internal",
                            "value-external",
                            ["value-parent", "value-sibling", "value-index"],
                            "unknown",
                        ],
                        internalPattern: ["^@care-chat/"],
                        type: "natural",
                    },
                ],
                "perfectionist/sort-modules": "off",
            },
        },
        {
            extends: [reactHooks.configs.flat.recommended],
            files: ["apps/mobile/src/**", "packages/core/src/react/**"],
        },
        ...boundaries,
        {
            extends: [tseslint.configs.disableTypeChecked],
            files: untypedFiles,
            rules: {
                "@typescript-eslint/explicit-function-return-type": "off",
                "@typescript-eslint/no-require-imports": "off",
            },
        },
        prettier,
    );
}
