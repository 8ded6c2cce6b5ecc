/** How far the system's skip buttons go. */
export const SKIP_SECONDS = 15;
