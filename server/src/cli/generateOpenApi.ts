import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../http/openApi.js';
import { ROUTES } from '../routes.js';

const document = createOpenApiDocument(ROUTES.map((route) => route.contract));
await writeFile(new URL('../../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
