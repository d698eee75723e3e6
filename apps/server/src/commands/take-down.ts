import { exitOnStartError } from "../process";
import { runPageCommand } from "../public-page/run-command";
import { takeDown } from "../public-page/take-down";

await runPageCommand(takeDown).catch(exitOnStartError);
