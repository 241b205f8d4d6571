export const createReceipts = () => ({});
