import { parseArgs } from 'node:util';

import { runCommand } from '../src/cli/runCommand.js';
import { httpSettingsSchema, readSettings } from '../src/config.js';
import type { ReceivedRequest } from '../src/modules/fixRequests/schemas.js';
import { SAMPLE_COMPANIES } from './sampleCompanies.js';

const PROPOSAL_DELAY_MS = 3 * 24 * 60 * 60 * 1000;

const USAGE = `Usage: npm run sample-company -- <${Object.keys(SAMPLE_COMPANIES).join('|')}> <command>
  message --to EMAIL [--subject TEXT] [--body TEXT]
  requests
  reply [--id ID] [--body TEXT] [--at 2030-05-17T09:30:00Z]   (the newest request and three days from now by default)`;

/** Calls the local development server, with a POST when there is a body. */
async function callApi(apiKey: string, path: string, body?: object): Promise<Response> {
  const response = await fetch(`http://localhost:${readSettings(httpSettingsSchema).PORT}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  return response;
}

async function listRequests(apiKey: string): Promise<ReceivedRequest[]> {
  return (await (await callApi(apiKey, '/company/fix-requests')).json()) as ReceivedRequest[];
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      to: { type: 'string' },
      subject: { type: 'string', default: 'A sample message' },
      body: { type: 'string', default: 'This text comes from a sample company.' },
      id: { type: 'string' },
      at: { type: 'string', default: new Date(Date.now() + PROPOSAL_DELAY_MS).toISOString() },
    },
  });
  const [companyKey, command] = positionals;
  const company = Object.entries(SAMPLE_COMPANIES).find(([key]) => key === companyKey)?.[1];
  if (!company) throw new Error(USAGE);
  const { apiKey, name } = company;

  if (command === 'requests') {
    console.log(JSON.stringify(await listRequests(apiKey), null, 2));
    return;
  }
  if (command === 'message') {
    await callApi(apiKey, '/company/messages', {
      recipientEmail: values.to,
      subject: values.subject,
      body: values.body,
    });
  } else if (command === 'reply') {
    const id = values.id ?? (await listRequests(apiKey))[0]?.id;
    if (!id) throw new Error(`${name} has no open request`);
    await callApi(apiKey, `/company/fix-requests/${id}/replies`, { body: values.body, scheduledAt: values.at });
  } else {
    throw new Error(USAGE);
  }
  console.log(`Accepted. It is delivered only if the resident allows ${name}.`);
});
