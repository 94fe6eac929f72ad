/** Every sentence about the lead. The rest of this folder chooses among them. */
import type { Layout, Track, TrackId } from '@/yard/layout';
import type { LeadBlocked } from '@/yard/one-lead/move';
import { freeOn, LEAD } from '@/yard/one-lead/places';
import type { Blocked, Change, Obstacle, RuleOption, Rules } from '@/yard/rules';
import type { Leg, Step } from '@/yard/step';
import { describeUncoupling, type Instruction } from './instruction';
import { carLabel, titleOfTrack, trackTitle } from './names';
import { cm, countOf, formatLength } from './numbers';
import type { Measurement, Terms, Words } from './words';

const LEAD_TERMS: Terms = {
  longestTrain: 'Peak lead use',
  outOfReach: 'Not connected',
  firstEnd: 'the lead end',
  bearings: 'The lead is on the left.',
  leeway: '',
  counting: '',
  tooFewTracks: 'A job needs two tracks that are connected to the lead',
  noRoom: 'the lead is too short or the tracks too full for cars to move',
};

export const LEAD_HAS_NAME = 'The lead has this name';
export const CARS_MAY_WAIT = 'cars may wait';

/** "Track A", "Caboose" or "the lead", within a sentence. */
export const trackInSentence = (layout: Layout, trackId: TrackId): string =>
  trackId === LEAD ? 'the lead' : trackTitle(layout, trackId);

/** "Track A", "Track Caboose" or "Lead", as the subject of a refusal. */
function trackAsSubject(layout: Layout, trackId: TrackId): string {
  const title = trackTitle(layout, trackId);
  return trackId === LEAD || /\btrack\b/i.test(title) ? title : `Track ${title}`;
}

type LeadBlock = Exclude<LeadBlocked, { kind: 'same-track' | 'cars-not-there' | 'track-lacks' }>;

export function describeLeadBlock(layout: Layout, blocked: LeadBlock): string {
  switch (blocked.kind) {
    case 'lead-must-empty':
      return 'Cars may not wait on the lead in this plan';
    case 'must-use-lead':
      return 'Each step of this plan must be a pull or a push';
    case 'not-connected':
      return `${trackAsSubject(layout, blocked.trackId)} is not connected to the lead`;
    case 'lead-too-short':
      return `Lead too short: needs ${cm(blocked.needs)}, has ${cm(blocked.has)}`;
  }
}

export const LEAD_VERDICTS: Partial<Record<Blocked['kind'], string>> = {
  'lead-too-short': 'Lead too short',
  'not-connected': LEAD_TERMS.outOfReach,
};

export function describeLeadObstacle(
  layout: Layout,
  obstacle: Extract<Obstacle, { kind: 'not-connected' | 'lead-too-short' }>,
): string {
  if (obstacle.kind === 'not-connected')
    return `${trackTitle(layout, obstacle.trackId)} is not connected to the lead`;
  const need = obstacle.withLoco ? 'and the locomotive need' : 'needs';
  return `Car ${carLabel(layout, obstacle.carId)} ${need} ${cm(obstacle.needs)} of lead`;
}

export const describeLeadChange = (
  layout: Layout,
  change: Extract<Change, { kind: 'connect' | 'let-cars-wait' }>,
): string =>
  change.kind === 'connect'
    ? `connect ${trackTitle(layout, change.trackId)} to the lead`
    : 'let cars wait on the lead';

export const CARS_MAY_WAIT_NOW = 'Cars may wait on the lead now';

export function describeOption({ key, fixedBy }: RuleOption): { label: string; hint: string } {
  if (key === 'countLocoOnLead') {
    const hint = 'Turn this off if the locomotive can stand beyond the length you measured.';
    return { label: 'Count the locomotive on the lead', hint };
  }
  const hint = {
    steps: 'This is fixed once a plan has steps.',
    start: 'Take the cars off the lead to turn this off.',
    targets: 'Give the cars bound for the lead another target to turn this off.',
    nothing: 'Pull a long cut and drop it off track by track. Each pull and each push is a step.',
  }[fixedBy ?? 'nothing'];
  return { label: 'Cars may wait on the lead', hint };
}

/** What a sheet's heading says of the rules, where they are not the usual ones. */
export const describeRules = (rules: Rules): string[] =>
  rules.holdOnLead ? ['cars may wait on the lead'] : [];

export const describeHowToMove = (rules: Rules): string =>
  rules.holdOnLead ? 'Tap a car, then the lead or a track' : 'Tap a car, then a track. Or drag it.';

/** The lead, the locomotive and the tracks. */
function measurementsOf(layout: Layout, rules: Rules): Measurement[] {
  const measure = ({ name, length, connected }: Track): Measurement => [
    titleOfTrack(name),
    cm(length) + (connected ? '' : ', not connected'),
  ];
  const uncounted = rules.countLocoOnLead ? '' : ', not counted on the lead';
  return [
    ['Lead', cm(layout.leadLength)],
    ['Locomotive', cm(layout.locoLength) + uncounted],
    ...layout.tracks.map(measure),
  ];
}

const isPull = ({ direction }: Leg): boolean => direction === 'left';

/** ["cars B,C", "from Track 2 to Track 4"] or ["pull cars B,C", "from Track 2"] */
function phrasesFor(layout: Layout, step: Step, cars: string): [string, string] {
  const from = `from ${trackTitle(layout, step.from)}`;
  const to = `to ${trackTitle(layout, step.to)}`;
  if (step.legs.length !== 1) return [cars, `${from} ${to}`];
  return step.legs.some(isPull) ? [`pull ${cars}`, from] : [`push ${cars}`, to];
}

/** What to do on one leg of a step. */
function describeLeg(layout: Layout, step: Step, leg: Leg): string {
  const cars = countOf(step.carIds.length, 'car');
  if (isPull(leg)) return `Pull ${cars} from ${trackTitle(layout, step.from)}`;
  const pronoun = step.carIds.length === 1 ? 'it' : 'them';
  return `Push ${step.legs.length > 1 ? pronoun : cars} to ${trackTitle(layout, step.to)}`;
}

function instructionFor(layout: Layout, step: Step, leg: Leg): Instruction {
  const [parts] = leg.uncouplings;
  return {
    action: describeLeg(layout, step, leg),
    uncouple: parts ? describeUncoupling(layout, parts) : 'Take every car on the track',
    parts,
    trackId: isPull(leg) ? step.from : step.to,
  };
}

const describeWorking = (layout: Layout, rules: Rules): string[] => [
  rules.holdOnLead
    ? 'Cars may wait on the lead. Each pull and each push is a move.'
    : 'A move takes cars from one track to one other. None may wait on the lead.',
  `The lead has room for ${cm(freeOn({ layout, rules, state: {} }, LEAD))} of cars.`,
];

export const LEAD_WORDS: Words = {
  terms: LEAD_TERMS,
  trackAsSubject,
  describeEnd: (_, side, trackId) =>
    side === 'right' ? 'the far end' : trackId === LEAD ? 'the locomotive' : LEAD_TERMS.firstEnd,
  measurementsOf,
  phrasesFor,
  headingFor: (...step) => phrasesFor(...step).join(' '),
  describeWorking,
  instructionsFor: (layout, step) => step.legs.map((leg) => instructionFor(layout, step, leg)),
  describeTrainLength: (layout, { trainLength }) =>
    `Needs ${formatLength(trainLength)} of the lead's ${cm(layout.leadLength)}`,
};
