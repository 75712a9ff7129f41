export { AndroidSurface as Surface } from './maplibre/AndroidSurface';
