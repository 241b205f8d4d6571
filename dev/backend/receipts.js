export const receiptsStandIn = () => ({});
