import { shallowEqual, useSelector } from 'react-redux';
import { selectParcel, selectParcels } from '../store/slices/outbox';
import useRuntime from './useRuntime';
import useTask from './useTask';

/** What the person has written that has not reached the server: waiting or refused. */
export const useUnsent = () =>
  useSelector(
    (state) => selectParcels(state).filter(({ about, status }) => about && status !== 'sent'),
    shallowEqual,
  );

export function useParcel(id) {
  const { courier } = useRuntime();
  const parcel = useSelector((state) => selectParcel(state, id));
  return {
    parcel,
    percent: useSelector((state) => state.outbox.percent[id]),
    resend: useTask(() => courier.send(parcel)).run,
    discard: useTask(() => courier.discard(parcel)).run,
  };
}
