import { NavigationContainerRefContext, StackActions, useLinkBuilder } from '@react-navigation/native';
import { use } from 'react';
import { shallowEqual } from 'react-redux';
import useTask from './useTask';

/** Returns a function that opens an app path such as '/post/ID', and shows an error if no route matches it. */
export default function useOpenLink() {
  const navigation = use(NavigationContainerRefContext);
  const { buildAction } = useLinkBuilder();

  return useTask((link) => {
    const action = buildAction(link);
    const { name, params } = action.payload;
    const currentRoute = navigation.getCurrentRoute();
    // Navigating would reuse the current screen for the other item, and discard a recording in progress.
    const isOtherItem = name === currentRoute?.name && !shallowEqual(params, currentRoute.params);
    navigation.dispatch(isOtherItem ? StackActions.push(name, params) : action);
  }).run;
}
