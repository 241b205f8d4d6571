import { useCurrentEvents, useCurrentTasks } from '../../hooks/usePlan';

/** Keeps the current events and tasks in the offline cache even if the Plan tab is never opened. */
export default function PlanPrefetcher() {
  useCurrentEvents();
  useCurrentTasks();
  return null;
}
