/** A store's pin on Apple Maps (iOS) or Google Maps (Android). It fills its parent. */
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const SEOUL_REGION = {
  latitude: 37.5665,
  longitude: 126.978,
  latitudeDelta: 0.35,
  longitudeDelta: 0.35,
};
const STREET_SPAN = { latitudeDelta: 0.004, longitudeDelta: 0.004 };

export function StoreMap({ pin, pinColor, colorScheme, isInteractive = false, onPinChange }) {
  const coordinate = pin && { latitude: pin.lat, longitude: pin.lng };

  // The native map reads its region, and on Android its style, only at creation. An interactive
  // map keeps the user's viewport when the pin moves.
  const mapKey = isInteractive ? colorScheme : `${colorScheme},${pin?.lat},${pin?.lng}`;

  function movePin({ nativeEvent }) {
    // Android also reports a tap on the pin itself as a tap on the map.
    if (nativeEvent.action === 'marker-press') return;
    onPinChange?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        key={mapKey}
        style={StyleSheet.absoluteFill}
        initialRegion={coordinate ? { ...coordinate, ...STREET_SPAN } : SEOUL_REGION}
        userInterfaceStyle={colorScheme}
        liteMode={!isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={movePin}
        onPoiClick={movePin}
      >
        {coordinate && (
          <Marker
            coordinate={coordinate}
            pinColor={pinColor}
            draggable={Boolean(onPinChange)}
            onDragEnd={movePin}
          />
        )}
      </MapView>
    </View>
  );
}
