import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

/** Returns a function that dispatches a thunk resolving to a channel id, then opens that thread above the chat list. */
export default function useStartChat() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async (channelThunk) => {
    const channelId = await dispatch(channelThunk);
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Chat' }));
    navigation.navigate('Thread', { channelId });
  };
}
