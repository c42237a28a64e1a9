import { html, renderPrintableDocument, type Html } from '@/domain/html';
import { t } from '@/i18n';

import { formatSharedDimensions } from './describe';
import type { FixPayload } from './payload';

/** Maps each photo URL of the payload to a data URI. */
type PhotoSources = ReadonlyMap<string, string>;

function renderPhotos(photoUrls: readonly string[], photoSources: PhotoSources): Html {
  const images = photoUrls.map((photoUrl) => html`<img alt="" src="${photoSources.get(photoUrl)}" />`);
  return html`<div class="photos">${images}</div>`;
}

function renderRooms(rooms: FixPayload['rooms'], photoSources: PhotoSources): Html {
  const sections = rooms.map(
    (room) =>
      html`<p><strong>${room.name}</strong> <span class="muted">${formatSharedDimensions(room)}</span></p>
        ${renderPhotos(room.photoUrls, photoSources)}`,
  );
  return html`<h2>${t('fix.payload.rooms')}</h2>
    ${sections}`;
}

function renderContactDetails({ address, email }: FixPayload): Html {
  return html`<h2>${t('fix.payload.contact')}</h2>
    ${[address, email].map((detail) => detail !== undefined && html`<p>${detail}</p>`)}`;
}

/** Takes the payload and not the request, so the PDF cannot hold more than a company would receive. */
export function renderFixRequestHtml(payload: FixPayload, photoSources: PhotoSources): string {
  const hasContactDetails = payload.address !== undefined || payload.email !== undefined;
  return renderPrintableDocument({
    title: t('fix.pdf.title'),
    subtitle: `${t(`fix.categories.${payload.category}`)} · ${t(`fix.serviceTypes.${payload.serviceType}`)}`,
    body: html`<h2>${t('fix.payload.problem')}</h2>
      <p class="card multiline">${payload.description || t('fix.payload.noDescription')}</p>
      ${renderPhotos(payload.photoUrls, photoSources)}
      ${payload.rooms.length > 0 && renderRooms(payload.rooms, photoSources)}
      ${hasContactDetails && renderContactDetails(payload)}`,
    footer: t('fix.pdf.footer'),
  });
}
