import { colors, sceneColors } from './theme';

/** Surface colours of the 3D home, as seen on a face that points up. */
export const materials = {
  ...sceneColors,
  slab: '#EEEAE0',
  trim: '#FFFFFF',
  frame: '#24362E',
  glassHighlight: '#E2F1F8',
  glassEdge: '#8DC1DB',
  paleOak: '#E9D4B2',
  concrete: '#D5D6D0',
  floorJoint: '#6B5A40',
  shadow: '#1F2A20',
  sunPatch: '#FFF9E4',
  deepGreen: colors.primary,
  softGreen: '#559079',
  paleSage: '#CBD9CE',
  lightWood: '#CFA574',
  darkWood: '#8D6842',
  softTerracotta: '#DA9B7A',
  mustard: colors.highlight,
  porcelain: '#FCFCFA',
  steel: '#C3CAC8',
  charcoal: '#26302C',
  leaf: '#4C8B5C',
  youngLeaf: '#72AB70',
  water: '#A9D5E6',
  blue: '#3585C0',
  copper: '#C47F4F',
  lampShade: '#FFEDBE',
  insulation: '#F3C95F',
  insulationShade: '#E8B647',
} as const;

/** Chosen so that a face that points up shows its material's colour without tone mapping. */
export const lightIntensities = { hemisphere: 2.3, sun: 1.2 } as const;
