export default function createLocalNotifier() {
  return {};
}
