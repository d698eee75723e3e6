import { exitOnStartError } from "../process";
import { runPageCommand } from "../public-page/run-command";
import { liftTakeDown } from "../public-page/take-down";

await runPageCommand(liftTakeDown).catch(exitOnStartError);
