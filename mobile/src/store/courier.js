import { SECOND } from '@porchlight/core/time';
import { dropAttachment } from '../device/attachments';
import { newId } from '../utils/ids';
import { logFailure } from '../utils/log';
import deliver from './deliver';
import openDrawer from './drawer';
import { parcelDropped, parcelProgressed, parcelSaved, selectParcel, selectParcels } from './slices/outbox';
import { selectFamilyId, selectOnline } from './slices/session';
import { showError } from './slices/toasts';

const WORTH_RETRYING = ['unreachable', 'uploadInterrupted', 'tooFast', 'signInAgain'];
const LONGEST_WAIT = 30 * SECOND;
const SHOW_AFTER_SENDING = 10 * SECOND;

const isParcel = ({ id, lane, order }) => typeof id === 'string' && typeof lane === 'string' && order > 0;

/**
 * The outbox. A parcel is saved before it is shown, and retried until it arrives or is refused. It has:
 * - `lane`: parcels of one lane go in order, and lanes never wait for each other.
 * - `writes` (see api/writing), applied exactly once; or an `action` `{name, input}` that is safe to repeat.
 * - `files`: attachments, each with its `holder`, uploaded first.
 * - `about`: `{what, text}`, for the list of unsent items. Without it, the parcel is a small thing that shows no
 *   "Sending", and after a refusal is reported and dropped.
 * - `shows`: writes for screens to display meanwhile, when the real change is made by the server.
 * - `slot`: for a value where only the latest matters. It replaces waiting parcels of that slot, and takes no receipt.
 * - `permission` and `deniedReason`: how to explain a denial by the rules.
 */
export default function createCourier({ api, mediaStore, pictures, store: { dispatch, getState } }) {
  const lanes = new Map();
  let account = null;
  let lastOrder = 0;

  const parcels = () => selectParcels(getState());
  const report = (error) => dispatch(showError(error));

  async function save(parcel) {
    await account.drawer.keep(parcel.id, parcel);
    dispatch(parcelSaved(parcel));
  }

  async function unsave(parcel) {
    await account.drawer.remove(parcel.id);
    await Promise.all((parcel.files ?? []).map(dropAttachment));
  }

  // Storage has the last word, since another tab of this account may have added or sent parcels.
  async function refresh() {
    const { drawer } = account;
    const known = parcels();
    const names = await drawer.names();
    const gone = known.filter(({ id, status }) => status !== 'sent' && !names.includes(id));
    gone.forEach(({ id }) => dispatch(parcelDropped(id)));
    const added = await Promise.all(names.filter((id) => !selectParcel(getState(), id)).map(drawer.read));
    if (account?.drawer === drawer) added.filter(Boolean).forEach((parcel) => dispatch(parcelSaved(parcel)));
  }

  async function discard(parcel) {
    const lane = lanes.get(parcel.lane);
    if (lane?.parcelId === parcel.id) lane.cancel.abort();
    await unsave(parcel);
    dispatch(parcelDropped(parcel.id));
  }

  async function settle(parcel) {
    await Promise.all((parcel.files ?? []).map(pictures.adopt)).catch(logFailure('Keeping a sent picture'));
    await unsave(parcel);
    if (!parcel.shows) return dispatch(parcelDropped(parcel.id));
    dispatch(parcelSaved({ ...parcel, status: 'sent' }));
    setTimeout(() => dispatch(parcelDropped(parcel.id)), SHOW_AFTER_SENDING);
  }

  async function refuse(parcel, error) {
    if (!(await account.drawer.read(parcel.id))) return;
    report(error);
    const refusal = { reason: error.reason ?? 'unexpected', values: error.values };
    await (parcel.about ? save({ ...parcel, status: 'refused', refusal }) : discard(parcel));
  }

  /** Gives false when the parcel should be tried again later. */
  async function attempt(parcel, lane) {
    Object.assign(lane, { parcelId: parcel.id, cancel: new AbortController() });
    const { signal } = lane.cancel;
    const onProgress = (fraction) => dispatch(parcelProgressed({ id: parcel.id, fraction }));
    const error = await deliver(parcel, { api, mediaStore, signal, onProgress }).catch((thrown) => thrown);
    if (signal.aborted) return true;
    if (WORTH_RETRYING.includes(error?.reason)) return false;
    await (error ? refuse(parcel, error) : settle(parcel));
    return true;
  }

  async function drain(name, failures = 0) {
    if (lanes.get(name)?.busy) return;
    clearTimeout(lanes.get(name)?.timer);
    const lane = { busy: true };
    lanes.set(name, lane);
    const isOpen = () => lanes.get(name) === lane && account && selectOnline(getState());
    try {
      while (isOpen()) {
        await refresh();
        const parcel = isOpen() && parcels().find((each) => each.lane === name && each.status === 'waiting');
        if (!parcel) break;
        if (await attempt(parcel, lane)) continue;
        lane.timer = setTimeout(
          () => drain(name, failures + 1),
          Math.min(SECOND * 2 ** failures, LONGEST_WAIT),
        );
        break;
      }
    } catch (error) {
      report(error);
    }
    lane.busy = false;
    if (!lane.timer && lanes.get(name) === lane) lanes.delete(name);
  }

  async function drainAll() {
    if (!account) return;
    await refresh();
    new Set(parcels().map(({ lane }) => lane)).forEach((name) => drain(name));
  }

  /** Resolves once the parcel is safe on this device. */
  async function send(contents) {
    const { uid } = account;
    // Counted on from the newest parcel, so that a clock set back cannot reorder a lane.
    lastOrder = Math.max(Date.now(), lastOrder + 1, (parcels().at(-1)?.order ?? 0) + 1);
    const defaults = { id: newId(uid), uid, familyId: selectFamilyId(getState()) };
    const parcel = { ...defaults, ...contents, order: lastOrder, status: 'waiting', refusal: null };
    const outdated = parcels().filter(({ id, slot }) => slot && slot === parcel.slot && id !== parcel.id);
    await save(parcel);
    await Promise.all(outdated.map(discard));
    drain(parcel.lane);
  }

  return {
    send,
    discard,
    drainAll,
    /** Turns to an account's parcels, or with null to nobody's. Those of the last account stay saved. */
    open(uid) {
      lanes.forEach(({ cancel, timer }) => {
        cancel?.abort();
        clearTimeout(timer);
      });
      lanes.clear();
      parcels().forEach(({ id }) => dispatch(parcelDropped(id)));
      account = uid && { uid, drawer: openDrawer(uid, 'outbox', isParcel) };
      return drainAll();
    },
  };
}
