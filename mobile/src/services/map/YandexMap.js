export default function YandexMap() {
  return null;
}
