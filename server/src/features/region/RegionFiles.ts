import { loadRegion, RegionFileError, stampOfFolder, type LoadedRegion } from '@halto/planner';
import { SetupError } from '../../errors';
import type { Services } from '../../feature';
import { startPolling, type Polling } from '../../feeds/polling';
import { importInProcess } from '../../importInProcess';
import { recallRegion, rememberRegion } from './lastGood';

/** By looking, since network drives and mounted volumes send no events. */
const LOOK_EVERY_MS = 5000;
/** Bridges the pause between two files that are copied in turn. */
export const SETTLED_AFTER_MS = 20_000;
/** The fault may have been the machine's, such as too little memory. */
const RETRY_AFTER_MS = 30 * 60_000;

const UNEXPLAINED = 'The new files could not be put in service. The log has the cause.';

/** Keeps the newest good state of the region's folder in service. */
export class RegionFiles {
  /** Why the files in the folder are not the ones in service. */
  problem: string | null = null;
  private stamp = '';
  private loadAt = Infinity;

  constructor(private readonly deps: Pick<Services, 'settings' | 'clock' | 'log'>) {}

  /** Puts the files in service, or else the last good region. Throws if there is none. */
  async open<Served>(serve: (region: LoadedRegion) => Promise<Served>): Promise<Served> {
    const { settings } = this.deps;
    this.stamp = await stampOfFolder(settings.regionDir);

    try {
      return await this.load(serve);
    } catch (error) {
      const lastGood = await recallRegion(settings);
      if (!lastGood) throw error;

      const served = await serve(lastGood);
      this.noteFailure(error);
      return served;
    }
  }

  /** Calls `serve` whenever the files have changed, settled and been imported. */
  watch(serve: (region: LoadedRegion) => Promise<void>): Polling {
    const { settings, clock, log } = this.deps;

    return startPolling(async signal => {
      const stamp = await stampOfFolder(settings.regionDir);

      if (stamp !== this.stamp) {
        this.stamp = stamp;
        this.loadAt = clock.now().getTime() + SETTLED_AFTER_MS;
      } else if (clock.now().getTime() >= this.loadAt) {
        log.info("The region's files are being loaded again");
        await this.load(serve, signal).catch((error: unknown) => {
          if (!signal.aborted) this.noteFailure(error);
        });
      }
      return LOOK_EVERY_MS;
    }, log);
  }

  private async load<Served>(
    serve: (region: LoadedRegion) => Promise<Served>,
    signal?: AbortSignal,
  ): Promise<Served> {
    const { settings, log } = this.deps;
    const region = await loadRegion(settings.regionDir, {
      cacheDir: settings.cacheDir,
      onProgress: step => log.info(step),
      runImport: (folder, onProgress) => importInProcess(folder, onProgress, signal && { signal }),
    });
    signal?.throwIfAborted();

    const served = await serve(region);
    log.info({ region: region.name }, 'The region is in service');
    this.problem = null;
    this.loadAt = Infinity;

    await rememberRegion(settings, region).catch((err: unknown) =>
      log.warn({ err }, 'The region in service could not be noted in the cache'),
    );
    return served;
  }

  private noteFailure(error: unknown): void {
    const { settings, clock, log } = this.deps;
    log.error({ err: error }, "The region's files cannot be used, so the last good ones stay");

    // Anybody can read /health, so the folder's path stays out of it.
    this.problem =
      error instanceof RegionFileError || error instanceof SetupError
        ? error.message.replace(`region ${settings.regionDir} `, "region's folder ")
        : UNEXPLAINED;
    this.loadAt = clock.now().getTime() + RETRY_AFTER_MS;
  }
}
