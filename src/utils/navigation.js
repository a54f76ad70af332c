/** Closes the stacked screens and opens the tab `tabName`. */
export function openTab(navigation, tabName, params) {
  navigation.navigate('Home', { screen: tabName, params }, { pop: true });
}
