import { buildCalendarFile } from '@porchlight/core/plan/icalendar';
import { saveTextFile } from '../device/saveFile';
import useRuntime from './useRuntime';
import useTask from './useTask';

/** Returns `{run(event), busy}`, which shares or downloads the event as an .ics file. */
export default function useExportEvent() {
  const { settings } = useRuntime();
  return useTask((event) => saveTextFile(buildCalendarFile(event, `${settings.webUrl}/event/${event.id}`)));
}
