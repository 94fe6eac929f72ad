/** Files in the shapes that JMRI OperationsPro writes. */
const escape = (text: unknown) => String(text).replace(/&/g, '&amp;').replace(/</g, '&lt;');
const attributes = (fields: object) =>
  Object.entries(fields)
    .map(([name, value]) => `${name}="${escape(value)}"`)
    .join(' ');

const document = (name: string, body: string) => ({
  name,
  text: `<?xml version="1.0" encoding="UTF-8"?>
<?xml-stylesheet href="/xml/XSLT/operations.xsl" type="text/xsl"?>
<!DOCTYPE operations-config SYSTEM "/xml/DTD/operations.dtd">
<operations-config>
${body}
</operations-config>
`,
});

export const settingsFile = (lengthUnit = 'Feet', scale = 6) =>
  document(
    'Operations.xml',
    `<operations><railRoad name="Alder Valley" /><settings ${attributes({ scale, lengthUnit })} /></operations>`,
  );

/** `{ 'Alder Yard': { Arrival: 440 } }`. Locations are 1, 2 and so on, and their tracks 1s1, 1s2. */
export function locationsFile(locations: Record<string, Record<string, number>>) {
  const body = Object.entries(locations).map(([name, tracks], index) => {
    const id = index + 1;
    const inner = Object.entries(tracks).map(
      ([name, length], at) =>
        `<track ${attributes({ id: `${id}s${at + 1}`, name, length, trackType: 'Yard' })}><types><carType name="Boxcar" /></types></track>`,
    );
    return `<location ${attributes({ id, name })}>\n${inner.join('\n')}\n</location>`;
  });
  const xml = `<divisions />\n<locations>\n${body.join('\n')}\n</locations>`;
  return document('OperationsLocationRoster.xml', xml);
}

type CarLine = [
  road: string,
  number: string,
  length: number,
  track?: string,
  destination?: string,
  attributes?: object,
];

export function carsFile(cars: CarLine[]) {
  const body = cars.map(([roadName, roadNumber, length, track, destination, more]) => {
    const place = track && { locationId: parseInt(track), secLocationId: track };
    const bound = destination && { secDestinationId: destination };
    const id = roadName + roadNumber;
    const rest = { type: 'Boxcar', color: 'Red', weight: 3.5, moves: 0, date: '', load: 'E' };
    return `<car ${attributes({ id, roadName, roadNumber, length, ...rest, ...place, ...bound, ...more })} />`;
  });
  const xml = `<roads><road name="B&amp;O" /></roads>\n<cars>\n${body.join('\n')}\n</cars>`;
  return document('OperationsCarRoster.xml', xml);
}

export const ALDER = [
  locationsFile({
    'Alder Yard': { Arrival: 440, 'Ice & Coal': 132 },
    'Birch Mill': { Arrival: 100 },
  }),
  carsFile([
    ['B&O', '000001', 40, '1s1', '1s2'],
    ['STL&SF', '126873', 50, '1s1', '2s1'],
    ['SP', '4522', 40, '1s2'],
    ['UP', '9', 40, '2s1', '1s1'],
    ['GN', '77', 40],
  ]),
  settingsFile(),
];
