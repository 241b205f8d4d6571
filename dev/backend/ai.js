export const aiStandIn = () => ({});
