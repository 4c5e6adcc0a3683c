/** Equirectangular distance between two { lat, lng } points, which is accurate at Korea's scale. */

const METERS_PER_DEGREE = 111_195;

function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}

module.exports = { getDistanceMeters };
