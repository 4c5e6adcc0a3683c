import { render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { StoreMap } from '@/services/StoreMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PIN = { lat: 37.5446, lng: 127.0559 };
const MOVED_PIN = { lat: 35.1587, lng: 129.1604 };
const MOVED_COORDINATE = { latitude: 35.1587, longitude: 129.1604 };

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_queryByType(Marker);

function createMap(props) {
  return <StoreMap pin={PIN} pinColor="#F5A623" colorScheme="light" {...props} />;
}

test('centres on the pin and marks it', () => {
  render(createMap());

  const coordinate = { latitude: 37.5446, longitude: 127.0559 };
  expect(getMap().props.initialRegion).toMatchObject({ ...coordinate, latitudeDelta: 0.004 });
  expect(getMarker().props).toMatchObject({ coordinate, pinColor: '#F5A623' });
});

test('shows Seoul without a marker when there is no pin', () => {
  render(createMap({ pin: null }));

  expect(getMap().props.initialRegion).toMatchObject({ latitude: 37.5665, latitudeDelta: 0.35 });
  expect(getMarker()).toBeNull();
});

test('the preview leaves every touch to its parent', () => {
  render(createMap({ isInteractive: false }));

  expect(screen.root.props.pointerEvents).toBe('none');
  expect(getMap().props).toMatchObject({
    liteMode: true,
    scrollEnabled: false,
    zoomEnabled: false,
    toolbarEnabled: false,
  });
});

test.each([
  { isInteractive: false, change: { pin: MOVED_PIN }, isRecreated: true },
  { isInteractive: true, change: { pin: MOVED_PIN }, isRecreated: false },
  { isInteractive: true, change: { colorScheme: 'dark' }, isRecreated: true },
])(
  'with isInteractive $isInteractive, $change recreates the native map: $isRecreated',
  ({ isInteractive, change, isRecreated }) => {
    render(createMap({ isInteractive }));
    const initialMap = getMap();

    screen.rerender(createMap({ isInteractive, ...change }));

    expect(getMap() !== initialMap).toBe(isRecreated);
  },
);

test('the pin is not draggable without onPinChange', () => {
  render(createMap({ isInteractive: true }));

  expect(getMarker().props.draggable).toBe(false);
});

describe('with onPinChange', () => {
  const onPinChange = jest.fn();
  beforeEach(() => {
    onPinChange.mockClear();
    render(createMap({ isInteractive: true, onPinChange }));
  });

  test('the pin is draggable', () => {
    expect(getMarker().props.draggable).toBe(true);
  });

  test.each([
    ['onPress', getMap],
    ['onPoiClick', getMap],
    ['onDragEnd', getMarker],
  ])('%s reports the new pin', (eventName, getElement) => {
    getElement().props[eventName]({ nativeEvent: { coordinate: MOVED_COORDINATE } });

    expect(onPinChange).toHaveBeenCalledWith(MOVED_PIN);
  });

  test('a tap on the pin itself reports nothing', () => {
    const nativeEvent = { action: 'marker-press', coordinate: MOVED_COORDINATE };

    getMap().props.onPress({ nativeEvent });

    expect(onPinChange).not.toHaveBeenCalled();
  });
});
