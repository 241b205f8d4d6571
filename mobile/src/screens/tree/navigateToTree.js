/** Returns to the Tree tab and highlights `personId`, or the path to them from `fromId`. */
export default function navigateToTree(navigation, { personId, fromId }) {
  navigation.popTo('Home', { screen: 'Tree', params: { personId, fromId } });
}
