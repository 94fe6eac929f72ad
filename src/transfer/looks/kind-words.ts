import type { CarKind } from '@/yard/car-looks';
import { anyTerm, termsText } from './terms';

const HOPPER = '(hop(per)?(car)?|hooper|tremie|tolva|tramoggia)';
const DRY_LOAD = `(grain|cement|cmnt|chem(ical)?|plastic|pellet|flour|sugar|sand|salt|potash|soda|lime|cereal|carbon|cov(ered)?|cvd|cvrd|cyl(indrical)?)`;

const TERMS: Record<CarKind, RegExp> = {
  boxcar:
    anyTerm(`box_car~ box mow_box van (hi|high)_cube (auto|furniture)_box automobile_car ^(\\d+_(ft)?_)?(plug|double)_door(_car)?$
    (covered|goods|ventilated|sliding_wall)_(van|wagon) vanfit vanwide palvan shocvan
    ~gedeckt~ ~schiebewand~ couvert ferme gesloten schuifwand~ chiuso cerrado tancat lukket tackt kryty`),
  refrigerator:
    anyTerm(`reefer~ reef refr~ frigo~ fridge ~kuhl~ ~kuehl~ bierwagen koel~ kolevogn kylvagn
    (insulated|meat|fish)_van isotherm~ interfrigo`),
  stock:
    anyTerm(`^stock stock_car (deck|ft|foot|\\d+)_stock livestock cattle sheep pig_car poultry horse_box
    ~vieh~ verschlag~ bestiaux betail veewagen veewagon bestiame ganado kreatur~`),
  'open-hopper': anyTerm(`${HOPPER} ^coal(_car)?$ ore(_car)?$ (ore_)?jenny ballast_(car|wagon)
    ~selbstentl~ ~schuttgut~ ~schotterwagen ~entladewagen ~kippwagen erzwagen trichterwagen zelflosser onderlosser`),
  'covered-hopper':
    anyTerm(`${DRY_LOAD}_${HOPPER} ${HOPPER}_${DRY_LOAD} (covered|cov|cvd)\\b.*${HOPPER} ${HOPPER}.*covered
    ^(grain|cement)(_car|_wagon)?$ cov_hop~ gedeckte.*schuttgut~ air_slide cent(er|re)_flow presflo ps_2(_cd)?
    ~silo(wagen|wagon)? getreide~ schwenkdach~ staubgut~ zementwagen cerealier graanwagen`),
  gondola:
    anyTerm(`gon gond gondola gondel (open|mineral|coal)_((goods|bulk)_)?(wagon|truck) ^open(_[a-c])?$ tippler ^mineral$
    (\\d|one|three|five|seven)_plank (\\d+_t|ton)_mineral ^offen~ offener? hochbord~ niederbord~
    tombereau open_(goederen|bak)?wag[eo]n hogeboord~ aperto (alte|basse)_sponde abierto bordes aben`),
  flat: anyTerm(`flat flat_(car|bed|wagon)~ bulk_head cent(er|re)_beam depressed_cent(er|re) bolster
    ^pulp_wood$ lowmac (pulp_wood|log|logging|timber|stake)_(car|wagon) ~flachwagen ~rungen~ drehschemel~ schwerlast~ tieflade~
    plat plate_forme ranchers platte rongen~ pianale plataforma flad~`),
  tank: anyTerm(
    `tank tank_(car|wag|vogn|vagn)~ tanker ~kessel~ citerne ketel~ cisterna cistern~ zistern~`,
  ),
  container:
    anyTerm(`~container~ kontejner~ intermodal well_car (double|twin|maxi|husky)_stack~ stack_car cofc
    conflat freightliner ~tragwagen taschenwagen conteneur ~contenedor~`),
  coach: anyTerm(`coach(es)? passenger carriage baggage combine diner dining sleeper sleeping
    observation parlou?r lounge (vista_)?dome_car vista_dome rpo couchette buffet restaurant autocoach
    (brake|corridor)_(first|second|third|composite) mk_[1-4][a-f]?
    ~personenwagen reisezug~ ~abteilwagen speisewagen schlafwagen liegewagen steuerwagen panoramawagen
    schnellzugwagen doppelstockwagen nahverkehrswagen umbauwagen silberling donnerbuchse
    voyageurs ^voiture ~rijtuig~ carrozza viajeros personvogn personvagn`),
  caboose: anyTerm(`caboose~ cabin(_car)? way_car (brake|guard(_s)?)_van toad
    ~begleitwagen guterzug(ge)?pack~ fourgon_frein`),
};

/** Where a value names two kinds, the more particular one holds: a brake van is no van. */
const GIVES_WAY_TO: Partial<Record<CarKind, readonly CarKind[]>> = {
  boxcar: ['refrigerator', 'stock', 'caboose', 'covered-hopper'],
  'open-hopper': ['covered-hopper'],
  flat: ['container'],
  tank: ['container'],
};

/** Vehicles that no silhouette stands for, though their names may hold one of the terms. */
const OTHER_VEHICLES = anyTerm(`loco~ engine tender ~lok ~lokomotive crane ~kran~ plow plough
  auto_rack auto_carrier autotransport~ box_cab pannier saddle`);

/** "Flat car with tank", and "Kesselwagen mit Bremserhaus". */
const EXTRAS = / (with|w|mit|avec|met|con|med|for|fur|pour|voor|loaded|carrying) .*/;

/** The kind that a value names in words. Null where they name another vehicle, or several kinds. */
export function kindInWords(text: string): CarKind | null | undefined {
  const words = termsText(text).replace(EXTRAS, '');
  if (OTHER_VEHICLES.test(words)) return null;
  const named = (Object.keys(TERMS) as CarKind[]).filter((kind) => TERMS[kind].test(words));
  const kinds = named.filter((kind) => !GIVES_WAY_TO[kind]?.some((other) => named.includes(other)));
  return kinds.length > 1 ? null : kinds[0];
}
