export const createRelay = () => ({});
