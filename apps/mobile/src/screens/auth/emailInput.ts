export const emailInput = {
    autoCapitalize: "none",
    autoComplete: "username",
    autoCorrect: false,
    inputMode: "email",
} as const;
