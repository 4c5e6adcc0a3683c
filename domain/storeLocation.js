/** A campaign's store: its display name and its map pin. */

export function getStoreName({ storeName, title }) {
  return storeName || title;
}

export function getPin({ lat, lng }) {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The campaign fields for a geocoder result. A null `location` removes the pin. */
export function getLocationFields(location) {
  return {
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    isLocationApproximate: location?.isApproximate ?? false,
  };
}
