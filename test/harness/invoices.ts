import { loadInvoiceBuilder, previewInvoice } from '../../src/services/invoices/builder';
import { issueInvoice } from '../../src/services/invoices/lifecycle';
import { loadInvoice } from '../../src/services/invoices/queries';
import { addActivity, grantPro, openTestServices } from './services';

/** Opens Pro services that have one activity, "Design", with `hourlyRate`. */
export async function openBillingServices(hourlyRate = '60') {
  const services = await openTestServices();
  await grantPro(services);
  return { services, activityId: await addActivity(services, 'Design', { hourlyRate }) };
}

async function createDraft(services, fields) {
  const { draft } = await loadInvoiceBuilder(services);
  return { ...draft, clientName: 'Example Ltd', ...fields };
}

/** Previews the suggested draft, with `fields` overridden. */
export async function previewDraft(services, fields = {}) {
  return previewInvoice(services, await createDraft(services, fields));
}

/** Issues the suggested draft, with `fields` overridden, and returns the invoice. */
export async function addInvoice(services, fields = {}) {
  const { result } = await issueInvoice(services, await createDraft(services, fields));
  return loadInvoice(services, result);
}

/** Returns the text of each table row of a printable document. */
export function listTableRows({ html }) {
  return html.match(/<tr[ >].*?<\/tr>/gs).map(row => row.replace(/(<[^>]*>|\s)+/g, ' ').trim());
}
