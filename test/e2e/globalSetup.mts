export { exportPreview as default } from '../../dev/exportedPreview.mts';
