import { STATUS_BY_ERROR_CODE } from '@crm/domain/api/errors';
import { getClientAddress } from '../../http/client-address.ts';
import { reportError } from '../../http/error-response.ts';
import type { Route } from '../../http/route.ts';
import { EMPTY_FORM, type FormState, readFormValues } from '../../pages/form.ts';
import { defineLinkRoute, type LinkRequest } from '../links/link-route.ts';
import { verifyFormToken } from './form-token.ts';
import { HONEYPOT_NAME, renderConfirmationPage, renderFormPage } from './pages.ts';
import { parseEnquiry } from './parse-enquiry.ts';
import { saveEnquiry } from './save-enquiry.ts';

const CONFIRMATION_SUBPATH = '/sent';

async function submitEnquiry(request: LinkRequest, values: FormState['values']): Promise<void> {
  const { services, link, workspace, write } = request;
  const { issuedAtMs } = verifyFormToken(request, values.formToken);
  const now = services.clock.now().toISOString();
  const enquiry = parseEnquiry(values, { now, memberId: null, workspace });
  const clientAddress = getClientAddress(request);
  await write((transaction) =>
    saveEnquiry(transaction, { enquiry, linkId: link.id, clientAddress, issuedAtMs }),
  );
}

export const enquiryRoutes: Route[] = [
  defineLinkRoute({
    kind: 'enquiry',
    method: 'get',
    summary: 'Show the enquiry form',
    responses: { 200: 'text/html' },
    handle: (request) => request.sendPage(renderFormPage(request, EMPTY_FORM)),
  }),
  defineLinkRoute({
    kind: 'enquiry',
    method: 'post',
    summary: 'Submit the enquiry form, which creates a lead',
    responses: { 303: null },
    async handle(request) {
      const { services, http, linkPath, sendPage } = request;
      const values = await readFormValues(http);
      try {
        // A bot gets the usual confirmation, so that it cannot tell that it was detected.
        if (!values[HONEYPOT_NAME]) await submitEnquiry(request, values);
        return http.redirect(linkPath + CONFIRMATION_SUBPATH, 303);
      } catch (error) {
        const { code, message, fields: errors = {} } = reportError(http, error, services.logger);
        const page = renderFormPage(request, { values, errors }, message);
        return sendPage({ ...page, status: STATUS_BY_ERROR_CODE[code] });
      }
    },
  }),
  defineLinkRoute({
    kind: 'enquiry',
    method: 'get',
    subpath: CONFIRMATION_SUBPATH,
    summary: 'Confirm that an enquiry was sent',
    responses: { 200: 'text/html' },
    handle: (request) => request.sendPage(renderConfirmationPage(request)),
  }),
];
