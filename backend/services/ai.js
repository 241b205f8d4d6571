export const createAi = () => ({});
