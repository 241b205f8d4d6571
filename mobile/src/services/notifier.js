export default function createNotifier() {
  return {};
}
