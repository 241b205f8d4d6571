import { runPlanCommand } from './planCommands.js';

try {
  console.log(await runPlanCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
