import type { Layout } from '../layout';
import { samePosition, straddledTracks } from '../state';
import type { Step } from '../step';
import { applyDrive, type Drive } from './drive';
import { joinedAt } from './joins';
import { coveredTracks } from './train';

/** Whether any move could extend `drive`, whose step is `last`. */
export const canDriveOn = (layout: Layout, last: Step, { go, line }: Drive): boolean =>
  straddledTracks(last.after).length > 0 ||
  joinedAt(layout, last.to, go).some((trackId) => !line.includes(trackId));

/** One drive that does just what `drive`, whose step is `last`, and then `next` do, if one can. */
export function extendDrive(layout: Layout, last: Step, drive: Drive, next: Drive): Drive | null {
  if (next.go !== drive.go) return null;
  const line = [...drive.line, ...next.line.slice(coveredTracks(last.after).length)];
  const stops = [drive, next].flatMap(({ leave }) => Object.entries(leave));
  const leave = Object.fromEntries(stops.filter(([, count]) => count > 0));
  const whole = { go: drive.go, line, leave };
  const [inOne, inTwo] = [
    applyDrive(layout, last.before, whole),
    applyDrive(layout, last.after, next),
  ];
  return !inOne.blocked && !inTwo.blocked && samePosition(inOne.after, inTwo.after) ? whole : null;
}
