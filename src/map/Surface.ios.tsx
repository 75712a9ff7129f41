export { MapKitSurface as Surface } from './mapkit/MapKitSurface';
