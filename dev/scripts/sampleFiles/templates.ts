import { colors, sceneColors } from '../../../config/theme';

type Row = [label: string, value: string];

export const RECEIPT_SIZE = { width: 480, height: 640 };
export const ROOM_PICTURE_SIZE = { width: 800, height: 600 };

function renderRows(rows: Row[]): string {
  return `<table width="100%">${rows.map(([label, value]) => `<tr><td>${label}<td align="right">${value}`).join('')}</table>`;
}

export function renderReceipt(shop: string, reference: string, items: Row[], totals: Row[]): string {
  const rule = '<hr style="border: 0; border-top: 2px dashed; margin: 12px 0">';
  const barcode = 'repeating-linear-gradient(90deg, #222 0 2px, #0000 2px 5px, #222 5px 9px, #0000 9px 11px)';
  return `<!doctype html><body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${colors.oak}">
    <div style="width: 320px; padding: 32px 26px; rotate: -1.5deg; background: #FDFCF8; color: #222;
      font: 17px/1.4 'DejaVu Sans Mono', monospace; box-shadow: 0 6px 18px #0004">
      <center><b style="font-size: 24px">${shop}</b><br>Sample receipt<br>${reference}</center>
      ${rule}${renderRows(items)}${rule}${renderRows(totals)}${rule}
      <center>Thank you</center><div style="height: 40px; margin: 14px 40px 0; background: ${barcode}"></div>
    </div>`;
}

export function renderReport(company: string, title: string, rows: Row[]): string {
  return `<!doctype html><title>${title}</title>
    <style>td { padding: 10px 0; border-bottom: 1px solid ${colors.track} }</style>
    <body style="margin: 56px; color: ${colors.ink}; font: 15px/1.5 'Liberation Sans', sans-serif">
    <div style="color: ${colors.primary}">${company}</div><div style="margin-bottom: 24px; font-size: 30px">${title}</div>
    ${renderRows(rows)}<p style="color: ${colors.muted}">A sample document. The company is fictional.`;
}

function renderRectangle(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function renderRoom(floorColor: string, shapes: string[]): string {
  const windowShapes = [
    renderRectangle(270, 70, 260, 200, sceneColors.wallTop, 4),
    renderRectangle(280, 80, 115, 180, sceneColors.glass),
    renderRectangle(405, 80, 115, 180, sceneColors.glass),
    renderRectangle(255, 268, 290, 12, colors.card, 3),
  ];
  return `<!doctype html><body style="margin: 0"><svg viewBox="0 0 800 600" style="display: block">
    ${renderRectangle(0, 0, 800, 600, sceneColors.linen)}${renderRectangle(0, 500, 800, 100, floorColor)}
    ${[...windowShapes, ...shapes].join('')}</svg>`;
}

export function renderKitchen(): string {
  const cabinets = [40, 180, 320, 460].flatMap((x) => [
    renderRectangle(x, 356, 134, 160, sceneColors.sage, 4),
    renderRectangle(x + 42, 376, 50, 6, sceneColors.wallTop, 3),
  ]);
  return renderRoom(sceneColors.tile, [
    ...cabinets,
    renderRectangle(30, 336, 574, 20, sceneColors.wood, 4),
    renderRectangle(40, 70, 180, 150, sceneColors.sage, 4),
    renderRectangle(105, 196, 50, 6, sceneColors.wallTop, 3),
    renderRectangle(90, 282, 56, 54, sceneColors.terracotta, 12),
    renderRectangle(620, 130, 150, 120, colors.card, 10),
    renderRectangle(620, 256, 150, 262, colors.card, 10),
    renderRectangle(636, 280, 7, 70, sceneColors.wallTop, 3),
    `<path d="M400 336v-30a18 18 0 0 1 36 0v6" fill="none" stroke="${sceneColors.wallTop}" stroke-width="8"/>`,
  ]);
}

export function renderLivingRoom(): string {
  return renderRoom(sceneColors.oak, [
    renderRectangle(120, 536, 560, 44, sceneColors.wall, 22),
    renderRectangle(190, 320, 420, 150, sceneColors.green, 28),
    renderRectangle(160, 420, 480, 96, colors.primary, 20),
    renderRectangle(150, 380, 60, 136, colors.primary, 24),
    renderRectangle(590, 380, 60, 136, colors.primary, 24),
    renderRectangle(230, 352, 80, 72, colors.highlight, 14),
    renderRectangle(60, 120, 120, 150, sceneColors.wood, 4),
    renderRectangle(70, 130, 100, 130, sceneColors.sage),
    renderRectangle(676, 300, 88, 160, sceneColors.green, 44),
    renderRectangle(690, 450, 60, 70, sceneColors.terracotta, 8),
  ]);
}
