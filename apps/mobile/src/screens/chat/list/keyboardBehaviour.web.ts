export const keyboardBehaviour = {};
