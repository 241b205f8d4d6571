import { useSelector } from 'react-redux';
import { selectOnline } from '../store/slices/session';

export const useOnline = () => useSelector(selectOnline);
export const useUid = () => useSelector((state) => state.session.uid);
export const useAccount = () => useSelector((state) => state.session.account);
export const useHeldInvite = () => useSelector((state) => state.session.invite);
export const useDoorNotice = () => useSelector((state) => state.session.notice);
