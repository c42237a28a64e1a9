import { materials } from '@/config/sceneTheme';

import {
  createBox,
  createLegs,
  createRange,
  divideRange,
  getRangeCenter,
  getRangeEnds,
  insetRange,
  sliceRange,
  type Part,
  type Range,
} from '../parts';

const BOOK_COLORS = [
  materials.green,
  materials.linen,
  materials.terracotta,
  materials.sage,
  materials.mustard,
  materials.porcelain,
  materials.deepGreen,
];

interface CabinetStyle {
  bodyColor: string;
  doorColor: string;
  handleColor: string;
}

const WOODEN_CABINET = { bodyColor: materials.wood, doorColor: materials.lightWood, handleColor: materials.charcoal };

/** A carcass with doors of about 0.6 m on its front. */
export function createCabinet(x: Range, y: Range, height: Range, style: CabinetStyle): Part[] {
  const frontM = y[1];
  const isTall = height[1] - height[0] > 1.2;
  return [
    createBox(style.bodyColor, x, [y[0], frontM - 0.04], height),
    ...divideRange(insetRange(x, 0.01), 0.6, 0.025).flatMap((door, index) => {
      const handleX = isTall
        ? createRange(index % 2 === 0 ? door[1] - 0.06 : door[0] + 0.06, 0.03)
        : sliceRange(door, 0.35, 0.65);
      const handleHeight = isTall ? sliceRange(height, 0.42, 0.58) : createRange(height[1] - 0.11, 0.028);
      return [
        createBox(style.doorColor, door, [frontM - 0.04, frontM - 0.02], insetRange(height, 0.025)),
        createBox(style.handleColor, handleX, [frontM - 0.02, frontM], handleHeight),
      ];
    }),
  ];
}

export function createWardrobe(x: Range, y: Range): Part[] {
  return [
    createBox(materials.darkWood, insetRange(x, 0.03), insetRange(y, 0.05), [0, 0.07]),
    ...createCabinet(x, y, [0.07, 1.9], WOODEN_CABINET),
  ];
}

function createLowCabinet(x: Range, y: Range, heightM: number): Part[] {
  return [
    ...createLegs(materials.darkWood, insetRange(x, 0.04), insetRange(y, 0.05), 0.14),
    ...createCabinet(x, y, [0.14, heightM], WOODEN_CABINET),
  ];
}

export function createSideboard(x: Range, y: Range): Part[] {
  return [
    ...createLowCabinet(x, y, 0.66),
    createBox(materials.porcelain, sliceRange(x, 0.15, 0.45), sliceRange(y, 0.2, 0.7), [0.66, 0.72], materials.green),
  ];
}

export function createTvUnit(x: Range, y: Range): Part[] {
  const screenY = createRange(getRangeCenter(y) - 0.02, 0.04);
  return [
    ...createLowCabinet(x, y, 0.45),
    createBox(materials.charcoal, sliceRange(x, 0.4, 0.6), sliceRange(y, 0.25, 0.7), [0.45, 0.47]),
    createBox(materials.charcoal, sliceRange(x, 0.48, 0.52), screenY, [0.47, 0.55]),
    createBox(materials.charcoal, sliceRange(x, 0.13, 0.87), screenY, [0.55, 1.17]),
  ];
}

export function createBookcase(x: Range, y: Range): Part[] {
  const innerX = insetRange(x, 0.035);
  const shelves = divideRange([0.04, 1.665], 0.4);
  return [
    createBox(materials.wood, innerX, [y[0], y[0] + 0.02], [0, 1.665]),
    ...getRangeEnds(x, 0.035).map((side) => createBox(materials.lightWood, side, y, [0, 1.7])),
    createBox(materials.lightWood, innerX, y, [1.665, 1.7]),
    ...shelves.flatMap(([bottomM], shelfIndex) => [
      createBox(materials.lightWood, innerX, y, [bottomM, bottomM + 0.035]),
      ...divideRange(shelfIndex % 2 === 0 ? sliceRange(innerX, 0, 0.8) : sliceRange(innerX, 0.3, 1), 0.11, 0.012).map(
        (book, index) => {
          const color = BOOK_COLORS[(index * 3 + shelfIndex * 2) % BOOK_COLORS.length] ?? materials.linen;
          return createBox(color, book, sliceRange(y, 0.1, 0.88), [
            bottomM + 0.035,
            bottomM + 0.24 + ((index + shelfIndex) % 3) * 0.035,
          ]);
        },
      ),
    ]),
  ];
}
