/**
 * An operator who has a printed sheet and a railway, and does just what the words say. Cars follow
 * only where they are coupled. It shares no code with the app, and knows left and right only as seen.
 */
const LOCOMOTIVE = 'Locomotive';

const textOf = (html) =>
  html
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
const each = (html, pattern) => [...html.matchAll(pattern)].map((match) => match.slice(1));
const between = (html, from, to) => html.slice(html.indexOf(from), html.indexOf(to));
const itemsOf = (list) => list.split(/, | and /);
const millimetres = (text) =>
  text.match(/[\d.]+/g).reduce((sum, cm) => sum + Math.round(10 * cm), 0);
const entriesOf = (html) =>
  each(html, /<p><b>(.*?)<\/b> <span>(.*?)<\/span>(.*?)<\/p>/g).map(([name, value, details]) => [
    textOf(name),
    value,
    ...each(details, /<small>(.*?)<\/small>/g).map(([detail]) => textOf(detail)),
  ]);

/** The tracks, and what stands on each from the left, as the full sheet's measurements give them. */
export function readRailway(fullSheet) {
  const [[, locoLength], ...measured] = entriesOf(between(fullSheet, 'Measurements', '<h3>Cars'));
  const joined = (end) => itemsOf(end.replace(/^\w+ end: /, ''));
  const tracks = Object.fromEntries(
    measured.map(([name, length, left, right]) => [
      name,
      { length: millimetres(length), Left: joined(left), Right: joined(right), row: [] },
    ]),
  );
  const lengths = { [LOCOMOTIVE]: millimetres(locoLength) };
  const standing = between(fullSheet, '<h3>Cars', 'Starting positions');
  for (const [track, list] of each(standing, /<h4>(.*?)<\/h4>(.*?)<\/div>/g)) {
    for (const [label, length] of entriesOf(list)) {
      tracks[textOf(track)].row.push(label);
      lengths[label] ??= millimetres(length);
    }
  }
  return { tracks, lengths };
}

/** Each step's sentences, from either sheet. */
export const readSteps = (sheet) => [
  ...each(sheet, /<div class="orders">(.*?)<p>Train: /g).map(([orders]) =>
    each(orders, /<p[^>]*>(.*?)<\/p>/g).map(([sentence]) => textOf(sentence)),
  ),
  ...each(sheet, /<td class="words">(.*?)\. <\/td>/g).map(([words]) => textOf(words).split('. ')),
];

function must(isSo, complaint) {
  if (!isSo) throw new Error(complaint);
}

/** `isCoupled` says of each pair of neighbours whether somebody left them coupled. */
export function makeFollower({ tracks, lengths }, isCoupled) {
  const couplings = new Set();
  const link = (a, b) => [a, b].sort().join('|');
  for (const { row } of Object.values(tracks))
    row.slice(1).forEach((car, at) => isCoupled() && couplings.add(link(row[at], car)));
  /** The tracks under the train, from the left. */
  let under = Object.keys(tracks).filter((name) => tracks[name].row.includes(LOCOMOTIVE));

  const vehicle = (words) =>
    words === 'the locomotive'
      ? LOCOMOTIVE
      : Object.keys(lengths).find((label) => ` ${words}`.endsWith(` ${label}`));

  /** The named cars, which must stand together in `row`, in its order. */
  function cutIn(row, words) {
    const [, count, ...ends] = /^(\d+) cars \((.*) to (.*)\)$/.exec(words) ?? [];
    const named = count ? ends : itemsOf(words);
    const places = named.map((name) => row.indexOf(vehicle(name)));
    const cut = row.slice(Math.min(...places), Math.max(...places) + 1);
    must(!places.includes(-1) && cut.length === Number(count ?? named.length), `No cut: ${words}`);
    return cut;
  }

  function followStep(sentences) {
    const at = sentences.findIndex((sentence) => /^(Left|Right) to /.test(sentence));
    const [way] = sentences[at].split(' ');
    /** From the left to rear first, and back again. */
    const turn = (row) => (way === 'Right' ? [...row] : [...row].reverse());
    /** The tracks that the train has been sent over so far. */
    const line = [turn(under)[0]];
    const rowOn = (name) => turn(tracks[name].row);
    const lift = (cars) => {
      for (const track of Object.values(tracks))
        track.row = track.row.filter((v) => !cars.includes(v));
    };
    const setDown = (name, cars) => {
      lift(cars);
      tracks[name].row = turn([...rowOn(name), ...cars]);
    };

    /** Whatever stands on the tracks that the train has reached, rear first. */
    let row = turn(under).flatMap(rowOn);
    const holds = (place) => couplings.has(link(row[place], row[place + 1]));
    function train() {
      let [rear, front] = [row.indexOf(LOCOMOTIVE), row.indexOf(LOCOMOTIVE)];
      while (rear > 0 && holds(rear - 1)) rear--;
      while (front < row.length - 1 && holds(front)) front++;
      return row.slice(rear, front + 1);
    }
    function couple(words) {
      const cut = cutIn(row, words);
      const inwards = row.indexOf(cut[0]) < row.indexOf(LOCOMOTIVE) ? 1 : -1;
      for (const car of cut) couplings.add(link(car, row[row.indexOf(car) + inwards]));
      must(train().includes(cut[0]), `Out of reach: ${words}`);
    }
    function driveTo(stop, by) {
      for (const name of [...(by ? itemsOf(by) : []), stop]) {
        must(tracks[line.at(-1)][way].includes(name), `No way to ${name}`);
        line.push(name);
        if (under.includes(name)) continue;
        must(train().at(-1) === row.at(-1), `${row.at(-1)} is in the way`);
        row = [...row, ...rowOn(name)];
      }
    }
    const beAt = (name) => must(line.at(-1) === name, `The train is not at ${name}`);
    function leave(words, name, isUnderWay) {
      const cut = cutIn(row, words);
      must(train()[0] === cut[0], `Not the train's rear: ${words}`);
      if (isUnderWay) beAt(name);
      couplings.delete(link(cut.at(-1), row[row.indexOf(cut.at(-1)) + 1]));
      lift(train());
      setDown(name, cut);
    }
    function checkLoad(load) {
      const [cars, loco] = [train(), train().indexOf(LOCOMOTIVE)];
      const sides = { pulling: cars.slice(0, loco), pushing: cars.slice(loco + 1) };
      for (const [verb, side] of Object.entries(sides)) {
        const said = new RegExp(`${verb} (.+?)(?: and pushing|$)`).exec(load ?? '')?.[1];
        const count = said ? (/^(\d+) cars?$/.exec(said)?.[1] ?? cutIn(side, said).length) : 0;
        must(Number(count) === side.length, `The train is ${cars}`);
      }
    }

    let tail;
    const orders = [
      [
        /^Couple to (.+) on (.+) and push (?:it|them) ahead$/,
        (cars, name) => (beAt(name), couple(cars)),
      ],
      [/^(?:Couple|Start coupled) to (.+)$/, couple],
      [/^Leave (.+) on (.+)$/, leave],
      [
        /^Uncouple between (.+) and (.+)$/,
        (...names) => {
          const [a, b] = names.slice(0, 2).map(vehicle);
          must(Math.abs(row.indexOf(a) - row.indexOf(b)) === 1, `Not neighbours: ${a}, ${b}`);
          couplings.delete(link(a, b));
        },
      ],
      [
        /^(?:Left|Right) to (.+?)(?: by (.+?))?(?:, (pu(?:ll|sh)ing .*))?$/,
        (stop, by, load) => (checkLoad(load), driveTo(stop, by)),
      ],
      [/^On to (.+?)(?: by (.+))?$/, driveTo],
      [
        /^If cars there are in the way/,
        () => must(train().at(-1) !== row.at(-1), 'None are there'),
      ],
      [/^Stop .*, with the tail on (.+)$/, (name) => (tail = name)],
    ];
    sentences.forEach((sentence, place) => {
      const [pattern, obey] = orders.find(([known]) => known.test(sentence));
      obey(...pattern.exec(sentence).slice(1), place > at);
    });

    const last = line.at(-1);
    tail ??= last;
    const arriving = row.slice(row.indexOf(train()[0]));
    const covers = line.slice(line.indexOf(tail));
    lift(arriving);
    under = turn(covers);
    // The train goes to the far end, and a vehicle is on the foremost track that has all of it.
    let room = tracks[last].length;
    const onEach = covers.map(() => []);
    let place = covers.length - 1;
    for (const next of arriving.reverse()) {
      for (room -= lengths[next]; room < 0; room += tracks[covers[place]].length)
        must(--place >= 0, `No room for ${next}`);
      onEach[place].unshift(next);
    }
    must(place === 0, `The tail is clear of ${tail}`);
    covers.forEach((name, index) => setDown(name, onEach[index]));
    return Object.fromEntries(Object.entries(tracks).map(([name, track]) => [name, track.row]));
  }

  return followStep;
}
