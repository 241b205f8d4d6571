export default function createBillingStandIn() {
  return {};
}
