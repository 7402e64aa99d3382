import type { MapStyleElement } from 'react-native-maps';

const HIDDEN_BUSINESSES = { featureType: 'poi.business', stylers: [{ visibility: 'off' }] };

export const LIGHT_MAP_STYLE: MapStyleElement[] = [HIDDEN_BUSINESSES];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: '#1A1A1C' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: '#A3A3A3' }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: '#080808' }] },
  { elementType: 'labels.icon', stylers: [{ saturation: -100 }, { lightness: -40 }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: '#55555A' }],
  },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#17211A' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#303034' }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#434348' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#0A121C' }] },
  HIDDEN_BUSINESSES,
];
