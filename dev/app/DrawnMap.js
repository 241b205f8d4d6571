export default function DrawnMap() {
  return null;
}
