import { act, fireEvent, render, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';

import { buildMapPlace, HOME, MARKET } from '../../../test/fixtures';
import { MapLine, MapMarker } from './MapShapes';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    render() {
      return this.props.children;
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, Marker: 'Marker', Polyline: 'Polyline' };
});
jest.mock('../../components/Icon');

const CENTER_CAMERA = { type: 'center', center: HOME };
const REGION = { latitude: -7.3, longitude: 112.7, latitudeDelta: 0.01, longitudeDelta: 0.005 };
const NEARBY_PLACE = { ...buildMapPlace('Warung'), lat: HOME.lat - 0.001, lng: HOME.lng };
const { animateToRegion } = NativeMapView.prototype;

const getNativeProps = () => screen.UNSAFE_getByType(NativeMapView).props;
const createMap = (props) => (
  <MapView
    camera={CENTER_CAMERA}
    padding={{ top: 100, bottom: 300 }}
    accessibilityLabel="Map"
    {...props}
  />
);

function renderMap(props) {
  render(createMap(props));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  act(() => getNativeProps().onMapReady());
}

it('centres the native view on the uncovered area', () => {
  renderMap();

  expect(getNativeProps()).toMatchObject({
    style: { height: 600 },
    mapPadding: { top: 100, bottom: 100 },
  });
});

it('animates to the middle of the points of a new camera', () => {
  renderMap();

  screen.rerender(createMap({ camera: { type: 'fit', points: [HOME, MARKET] } }));

  expect(animateToRegion.mock.lastCall).toMatchObject([
    { latitude: expect.closeTo(-7.27, 6), longitude: 112.75 },
    400,
  ]);
});

it('reports the end of a gesture on Google Maps', () => {
  const onDragEnd = jest.fn();
  renderMap({ onDragEnd });

  act(() => getNativeProps().onRegionChangeComplete(REGION, { isGesture: true }));

  expect(onDragEnd.mock.calls).toEqual([[{ lat: -7.3, lng: 112.7 }]]);
});

it('reports the end of a gesture on Apple Maps, which lacks isGesture', () => {
  const onDragEnd = jest.fn();
  renderMap({ onDragEnd });

  getNativeProps().onTouchStart();
  act(() => getNativeProps().onRegionChangeComplete(REGION, { isGesture: false }));

  expect(onDragEnd.mock.calls).toEqual([[{ lat: -7.3, lng: 112.7 }]]);
});

it('reports no gesture for a move by the camera', () => {
  const onDragStart = jest.fn();
  renderMap({ onDragStart });

  act(() => getNativeProps().onRegionChangeComplete(REGION, { isGesture: false }));

  expect(onDragStart).not.toHaveBeenCalled();
});

it('skips a label that would overlap an earlier one', () => {
  renderMap({ places: [NEARBY_PLACE, { ...NEARBY_PLACE, id: 'other', label: 'Toko' }] });

  expect(screen.getAllByText(/Warung|Toko/).map(({ props }) => props.children)).toEqual(['Warung']);
});

it('reports a press on a label', () => {
  const onPlacePress = jest.fn();
  renderMap({ places: [NEARBY_PLACE], onPlacePress });

  getNativeProps().onPress({
    nativeEvent: {
      coordinate: { latitude: NEARBY_PLACE.lat, longitude: NEARBY_PLACE.lng + 0.0005 },
    },
  });

  expect(onPlacePress).toHaveBeenCalledWith(NEARBY_PLACE);
});

it('glides the partner marker halfway in half a second', () => {
  render(<MapMarker kind="partner" position={HOME} accessibilityLabel="Partner" />);

  screen.rerender(<MapMarker kind="partner" position={MARKET} accessibilityLabel="Partner" />);
  act(() => jest.advanceTimersByTime(500));

  expect(screen.getByLabelText('Partner').props.coordinate.latitude).toBeCloseTo(-7.27, 3);
});

it('draws a link as round dots', () => {
  render(<MapLine kind="link" path={[HOME, MARKET]} />);

  expect(screen.root.props).toMatchObject({ lineCap: 'round', lineDashPattern: [0.1, 8] });
});
