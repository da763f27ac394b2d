/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };
