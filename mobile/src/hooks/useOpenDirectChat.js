import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { openDirectChannel } from '../store/channels';
import useTask from './useTask';

/** Returns `{run(memberId), busy}`. `run` navigates to the direct chat with `memberId`, creating it if needed. */
export default function useOpenDirectChat() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useTask(async (memberId) => {
    const channelId = await dispatch(openDirectChannel(memberId));
    navigation.navigate('Thread', { channelId });
  });
}
