/**
 * Encodes a shard with protobuf's variable-length primitives. A shard stays encoded in memory and
 * a lookup decodes only its own street, which keeps a nationwide index within a function's memory.
 *
 *   shard     = (streetKey, byteLength, street*)*
 *   street    = areaIndex, isRoad, byteLength, building*
 *   building  = mainNumber, subNumber, lat, lng, each as the difference from the previous building
 */
const { Reader, Writer } = require('protobufjs/minimal');

/** 1e-5 degrees is about one metre. */
const COORDINATE_SCALE = 100_000;

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);

function writeStreet(writer, { areaIndex, isRoad, buildings }) {
  writer.uint32(areaIndex).bool(isRoad).fork();
  let previous = { mainNumber: 0, subNumber: 0, lat: 0, lng: 0 };
  for (const building of buildings) {
    writer
      .sint32(building.mainNumber - previous.mainNumber)
      .sint32(building.subNumber - previous.subNumber)
      .sint32(scaleCoordinate(building.lat) - scaleCoordinate(previous.lat))
      .sint32(scaleCoordinate(building.lng) - scaleCoordinate(previous.lng));
    previous = building;
  }
  writer.ldelim();
}

/** `streetsByKey` maps to lists of { areaIndex, isRoad, buildings }, buildings sorted by number. */
function encodeShard(streetsByKey) {
  const writer = Writer.create();
  for (const [streetKey, streets] of streetsByKey) {
    // `ldelim` prefixes everything written since `fork` with its byte length.
    writer.string(streetKey).fork();
    for (const street of streets) writeStreet(writer, street);
    writer.ldelim();
  }
  return writer.finish();
}

/** Moves `reader` past a length-prefixed block and returns the block's offset. */
function skipBlock(reader) {
  const offset = reader.pos;
  reader.skip(reader.uint32());
  return offset;
}

function openBlock(bytes, offset) {
  return Reader.create(Reader.create(bytes).skip(offset).bytes());
}

/** Decodes only the street keys. The result is the `shard` of `decodeStreets`. */
function decodeShard(bytes) {
  const reader = Reader.create(bytes);
  const offsetsByKey = new Map();
  while (reader.pos < reader.len) offsetsByKey.set(reader.string(), skipBlock(reader));
  return { bytes, offsetsByKey };
}

/** Returns { areaIndex, isRoad } for each street of `streetKey`, for use in `decodeBuildings`. */
function decodeStreets({ bytes, offsetsByKey }, streetKey) {
  if (!offsetsByKey.has(streetKey)) return [];
  const reader = openBlock(bytes, offsetsByKey.get(streetKey));
  const streets = [];
  while (reader.pos < reader.len) {
    const areaIndex = reader.uint32();
    const isRoad = reader.bool();
    streets.push({ areaIndex, isRoad, bytes: reader.buf, offset: skipBlock(reader) });
  }
  return streets;
}

/** Returns the buildings of a street whose main number is in the closed range. */
function decodeBuildings({ bytes, offset }, minMainNumber, maxMainNumber) {
  const reader = openBlock(bytes, offset);
  const buildings = [];
  let [mainNumber, subNumber, scaledLat, scaledLng] = [0, 0, 0, 0];
  while (reader.pos < reader.len) {
    mainNumber += reader.sint32();
    subNumber += reader.sint32();
    scaledLat += reader.sint32();
    scaledLng += reader.sint32();
    if (mainNumber > maxMainNumber) break;
    if (mainNumber < minMainNumber) continue;
    buildings.push({
      mainNumber,
      subNumber,
      lat: scaledLat / COORDINATE_SCALE,
      lng: scaledLng / COORDINATE_SCALE,
    });
  }
  return buildings;
}

module.exports = { decodeBuildings, decodeShard, decodeStreets, encodeShard };
