const oneOf = (tag: string, values: string): string =>
  `"${tag}" IN ('${values.split(' ').join("', '")}')`;

const mainRoad = oneOf(
  'highway',
  'motorway trunk primary secondary motorway_link trunk_link primary_link secondary_link',
);
const road = oneOf(
  'highway',
  'tertiary tertiary_link unclassified residential living_street service busway road',
);
const path = oneOf('highway', 'footway path cycleway pedestrian steps track bridleway');
const railway = oneOf('railway', 'rail tram subway light_rail narrow_gauge');
const stream = oneOf('waterway', 'river stream canal');
const coast = `"natural" = 'coastline'`;
const water = `("natural" = 'water' OR waterway = 'riverbank' OR landuse = 'reservoir')`;
const builtUp = oneOf('landuse', 'residential commercial retail industrial');
const building = `(building IS NOT NULL AND building <> 'no')`;

/** The objects worth reading from the extract. */
export const wanted = [mainRoad, road, path, railway, stream, coast, water, builtUp, building].join(
  ' OR ',
);

const polygons = (condition: string): string => `SELECT geom FROM multipolygons WHERE ${condition}`;

/** What runs in a tunnel is not to be seen on the ground. A square counts by its edge. */
const lines = (condition: string): string =>
  `SELECT geom FROM lines WHERE ${condition} AND COALESCE(tunnel, 'no') IN ('no', 'building_passage')
   UNION ALL SELECT ST_Boundary(geom) FROM multipolygons WHERE ${condition}`;

/** Each tile layer but the sea, as a query on what was read. */
export const streetLayers = {
  builtUp: polygons(builtUp),
  water: polygons(water),
  building: polygons(building),
  shore: lines(coast),
  stream: lines(stream),
  path: lines(path),
  railway: lines(railway),
  road: lines(road),
  mainRoad: lines(mainRoad),
};
