import { RegionFileError } from '@halto/planner';
import { SetupError } from './errors';

/** Runs a command. A fault in its setup ends it with a sentence, any other with a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const isSetupFault = error instanceof SetupError || error instanceof RegionFileError;
    console.error(isSetupFault ? error.message : error);
    process.exit(1);
  }
}

/** The listeners stay, since npm passes on a signal that the terminal has sent already. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
