import type { Day, LiveOverlay, Timetable } from '../timetable/layout';
import { remembered } from '../timetable/lists';
import { ChangeRules, type ChangePolicy } from './ChangeRules';
import type { Direction } from './clock';
import type { Search } from './raptor/search';
import { Workspace } from './raptor/Workspace';
import type { SearchRequest } from './request';
import { RuleBook } from './RuleBook';
import { buildSchedule } from './schedule/buildSchedule';

const KEPT_SCHEDULES = 6;

/** Searches one timetable. It keeps what it derives, so a thread makes one and holds on to it. */
export class Router {
  private readonly rules: RuleBook;
  private readonly changeRules = new Map<string, ChangeRules>();
  /** The one used last comes last. */
  private readonly workspaces = new Map<string, Workspace>();
  private liveVersion = 0;

  constructor(readonly timetable: Timetable) {
    this.rules = new RuleBook(timetable);
  }

  changesFor(policy: ChangePolicy): ChangeRules {
    return remembered(
      this.changeRules,
      JSON.stringify(policy),
      () => new ChangeRules(this.timetable, this.rules, policy),
    );
  }

  /** Opens a search for the journeys that start on a day. */
  open(request: SearchRequest, overlay: LiveOverlay, day: Day): Search {
    return this.prepare(overlay, day, request.direction).open(request);
  }

  prepare(overlay: LiveOverlay, day: Day, direction: Direction): Workspace {
    const { timetable, rules, workspaces } = this;
    if (overlay.version !== this.liveVersion) workspaces.clear();
    this.liveVersion = overlay.version;

    const key = `${day} ${direction}`;
    const workspace =
      workspaces.get(key) ??
      new Workspace(buildSchedule({ timetable, overlay, rules }, day, direction));

    workspaces.delete(key);
    workspaces.set(key, workspace);
    if (workspaces.size > KEPT_SCHEDULES) workspaces.delete([...workspaces.keys()][0]);
    return workspace;
  }
}
