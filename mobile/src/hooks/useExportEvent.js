import { buildCalendarFile } from '@porchlight/core/plan/icalendar';
import { openTextFile } from '../device/saveFile';
import useRuntime from './useRuntime';
import useTask from './useTask';

/** Returns `{run(event), busy}`, which opens or downloads the event as an .ics file. */
export default function useExportEvent() {
  const { settings } = useRuntime();
  return useTask((event) => openTextFile(buildCalendarFile(event, `${settings.webUrl}/event/${event.id}`)));
}
