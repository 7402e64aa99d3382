type SampleSite = [siteName: string, address: string, town: string, lat: number, lng: number];

export const SAMPLE_COUNTRY_CODE = 'GB';
export const SAMPLE_TIME_ZONE = 'Europe/London';

/** Invented sites and streets in real towns. */
export const SAMPLE_SITES: SampleSite[] = [
  ['Lantern Yard Donor Centre', '4 Lantern Yard', 'Manchester', 53.4842, -2.2302],
  ['Weavers’ Hall', '18 Bobbin Lane', 'Salford', 53.4923, -2.2962],
  ['Kingfisher Sports Centre', '2 Towpath Road', 'Stretford', 53.4466, -2.3086],
  ['Old Tramshed Library', '75 Conductor Street', 'Prestwich', 53.5333, -2.2833],
  ['Marigold Community Hub', '9 Marigold Walk', 'Droylsden', 53.4801, -2.1454],
  ['Felt Works Arts Centre', '31 Brim Street', 'Stockport', 53.4098, -2.1576],
  ['Spindle Court Hotel', '120 Spindle Road', 'Oldham', 53.5405, -2.1183],
  ['Orchard Gate School', '6 Pippin Close', 'Altrincham', 53.3875, -2.3485],
  ['Clock Tower Assembly Rooms', '1 Pendulum Square', 'Bolton', 53.5833, -2.4333],
  ['Moorside Pavilion', '44 Curlew Way', 'Bury', 53.6, -2.3],
  ['Heron Quay Fire Station', '3 Heron Quay', 'Warrington', 53.3925, -2.5802],
  ['Compass Wharf Studios', '27 Compass Wharf', 'Liverpool', 53.4106, -2.9779],
  ['Fleece Market Hall', '52 Fleece Arcade', 'Leeds', 53.7965, -1.5478],
  ['Anvil Park Leisure Centre', '8 Anvil Park', 'Sheffield', 53.383, -1.4659],
  ['Rowan Court Parish Rooms', '15 Rowan Court', 'Chester', 53.1905, -2.8919],
];
